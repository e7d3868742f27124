import { defineMessages } from '../defineMessages';

export const spending = defineMessages({
  en: {
    title: 'Spending',
    orderCountLabel: { one: 'order', other: 'orders' },
    savingLabel: 'saved with wholesale',
    averageLabel: 'per order, on average',
    byMonth: 'By month',
    showEarlierMonths: 'Show earlier months',
    topItems: 'Top items',
    monthOrders: 'Orders in {{month}}',
    showMoreOrders: 'Show more orders',
    countingRule: 'Counted by delivery date, with delivery fees. Cancelled orders are left out.',
    empty: {
      title: 'No spending yet',
      message: 'After your first order, you will see what you spend each month here.',
    },
    statement: {
      export: 'Export the statement for {{month}}',
      noOrders: 'This month has no orders to export.',
    },
    invoice: { share: 'Invoice', notPacked: 'This order has no invoice.' },
  },
  zh: {
    title: '消费统计',
    orderCountLabel: '张订单',
    savingLabel: '批发价共节省',
    averageLabel: '平均每张订单',
    byMonth: '每月消费',
    showEarlierMonths: '查看更早的月份',
    topItems: '买得最多',
    monthOrders: '{{month}}的订单',
    showMoreOrders: '查看更多订单',
    countingRule: '按送货日期统计，含运费，不含已取消的订单。',
    empty: { title: '还没有消费记录', message: '下单后，这里会显示您每个月的消费。' },
    statement: { export: '导出{{month}}的月结单', noOrders: '这个月没有可导出的订单。' },
    invoice: { share: '发票', notPacked: '此订单没有发票。' },
  },
  ms: {
    title: 'Perbelanjaan',
    orderCountLabel: 'pesanan',
    savingLabel: 'jimat harga borong',
    averageLabel: 'purata sepesanan',
    byMonth: 'Mengikut bulan',
    showEarlierMonths: 'Lihat bulan terdahulu',
    topItems: 'Item teratas',
    monthOrders: 'Pesanan {{month}}',
    showMoreOrders: 'Lihat lagi pesanan',
    countingRule:
      'Dikira ikut tarikh penghantaran, termasuk caj penghantaran. Pesanan yang dibatalkan tidak dikira.',
    empty: {
      title: 'Belum ada perbelanjaan',
      message: 'Selepas pesanan pertama, perbelanjaan bulanan anda akan dipaparkan di sini.',
    },
    statement: {
      export: 'Eksport penyata {{month}}',
      noOrders: 'Tiada pesanan untuk dieksport bagi bulan ini.',
    },
    invoice: { share: 'Invois', notPacked: 'Pesanan ini tiada invois.' },
  },
});
