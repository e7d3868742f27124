// The Chinese and Malay texts are model-written.

const en = {
  confirmed: {
    title: 'Order confirmed',
    body: (reference: string) => `We are getting order ${reference} ready.`,
  },
  packed: {
    title: 'Order packed',
    body: (reference: string) => `Order ${reference} is packed and ready to go.`,
  },
  out_for_delivery: {
    title: 'On the way',
    body: (reference: string) => `Order ${reference} is out for delivery.`,
  },
  delivered: {
    title: 'Delivered',
    body: (reference: string) => `Order ${reference} has arrived. Thank you!`,
  },
  cancelled: { title: 'Order cancelled', body: (reference: string) => `Order ${reference} was cancelled.` },
  paymentReceived: {
    title: 'Payment received',
    body: (reference: string) => `We received your payment for order ${reference}.`,
  },
  refundSent: {
    title: 'Refund sent',
    body: (reference: string) => `We sent your refund for order ${reference}.`,
  },
  paymentNotFound: {
    title: 'Payment not found',
    body: (reference: string) =>
      `We could not find your payment for order ${reference}. Please check with your bank or e-wallet.`,
  },
  paymentReported: {
    title: 'Payment to check',
    body: (reference: string) => `The buyer says order ${reference} is paid.`,
  },
  paymentExpired: 'Payment was not confirmed within 30 minutes.',
  paymentFailed: 'The payment did not go through.',
  describeShortSupply: (total: string) => `Some items were short, so your total is now ${total}.`,
  describeRefundDue: (amount: string) => `We will refund ${amount}.`,
  describeBalanceDue: (amount: string) => `${amount} is still to pay.`,
};

const zh: typeof en = {
  confirmed: { title: '订单已确认', body: (reference) => `我们正在准备订单 ${reference}。` },
  packed: { title: '订单已打包', body: (reference) => `订单 ${reference} 已打包，即将送出。` },
  out_for_delivery: { title: '配送中', body: (reference) => `订单 ${reference} 正在配送途中。` },
  delivered: { title: '已送达', body: (reference) => `订单 ${reference} 已送达，谢谢！` },
  cancelled: { title: '订单已取消', body: (reference) => `订单 ${reference} 已取消。` },
  paymentReceived: { title: '已收到付款', body: (reference) => `我们已收到订单 ${reference} 的付款。` },
  refundSent: { title: '已退款', body: (reference) => `订单 ${reference} 的退款已汇出。` },
  paymentNotFound: {
    title: '查不到付款',
    body: (reference) => `我们查不到订单 ${reference} 的付款，请向银行或电子钱包查询。`,
  },
  paymentReported: { title: '有付款待核对', body: (reference) => `买家表示订单 ${reference} 已付款。` },
  paymentExpired: '付款未在 30 分钟内确认。',
  paymentFailed: '付款不成功。',
  describeShortSupply: (total) => `部分商品缺货，总额现为 ${total}。`,
  describeRefundDue: (amount) => `我们将退还 ${amount}。`,
  describeBalanceDue: (amount) => `尚欠 ${amount}。`,
};

const ms: typeof en = {
  confirmed: {
    title: 'Pesanan disahkan',
    body: (reference) => `Kami sedang menyediakan pesanan ${reference}.`,
  },
  packed: {
    title: 'Pesanan dibungkus',
    body: (reference) => `Pesanan ${reference} sudah dibungkus dan sedia dihantar.`,
  },
  out_for_delivery: {
    title: 'Dalam perjalanan',
    body: (reference) => `Pesanan ${reference} sedang dihantar.`,
  },
  delivered: {
    title: 'Sudah sampai',
    body: (reference) => `Pesanan ${reference} sudah sampai. Terima kasih!`,
  },
  cancelled: { title: 'Pesanan dibatalkan', body: (reference) => `Pesanan ${reference} telah dibatalkan.` },
  paymentReceived: {
    title: 'Bayaran diterima',
    body: (reference) => `Kami telah menerima bayaran untuk pesanan ${reference}.`,
  },
  refundSent: {
    title: 'Wang dipulangkan',
    body: (reference) => `Bayaran balik untuk pesanan ${reference} telah dihantar.`,
  },
  paymentNotFound: {
    title: 'Bayaran tidak ditemui',
    body: (reference) =>
      `Kami tidak menemui bayaran untuk pesanan ${reference}. Sila semak dengan bank atau e-dompet anda.`,
  },
  paymentReported: {
    title: 'Bayaran perlu disemak',
    body: (reference) => `Pembeli kata pesanan ${reference} sudah dibayar.`,
  },
  paymentExpired: 'Bayaran tidak disahkan dalam 30 minit.',
  paymentFailed: 'Bayaran tidak berjaya.',
  describeShortSupply: (total) => `Ada barang yang tidak cukup, jadi jumlah anda kini ${total}.`,
  describeRefundDue: (amount) => `Kami akan memulangkan ${amount}.`,
  describeBalanceDue: (amount) => `Baki ${amount} belum dibayar.`,
};

export const ORDER_PUSH_MESSAGES = { en, zh, ms };
