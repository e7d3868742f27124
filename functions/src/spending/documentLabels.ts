import type { Locale, PaymentMethod, PaymentStatus } from '@petik/domain';

type Label = Record<Locale, string>;

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, Label> = {
  bank_transfer: { en: 'Bank transfer', zh: '银行转账', ms: 'Pindahan bank' },
  ewallet: { en: 'E-wallet', zh: '电子钱包', ms: 'E-dompet' },
  cod: { en: 'Cash on delivery', zh: '货到付款', ms: 'Tunai semasa terima' },
};

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, Label> = {
  unpaid: { en: 'Unpaid', zh: '未付款', ms: 'Belum dibayar' },
  pending: { en: 'Awaiting payment', zh: '待付款', ms: 'Menunggu bayaran' },
  paid: { en: 'Paid', zh: '已付款', ms: 'Dibayar' },
  failed: { en: 'Payment failed', zh: '付款失败', ms: 'Bayaran gagal' },
  refunded: { en: 'Refunded', zh: '已退款', ms: 'Dibayar balik' },
};

/** The fixed text of statements and invoices. */
export const LABELS = {
  invoice: { en: 'Invoice', zh: '发票', ms: 'Invois' },
  reference: { en: 'Order reference', zh: '订单编号', ms: 'Rujukan pesanan' },
  invoiceDate: { en: 'Invoice date', zh: '发票日期', ms: 'Tarikh invois' },
  orderDate: { en: 'Order date', zh: '下单日期', ms: 'Tarikh pesanan' },
  deliveryDate: { en: 'Delivery date', zh: '送货日期', ms: 'Tarikh penghantaran' },
  buyer: { en: 'Bill to', zh: '买方', ms: 'Bil kepada' },
  deliveryAddress: { en: 'Deliver to', zh: '送货地址', ms: 'Hantar ke' },
  regNo: { en: 'Reg. no.', zh: '注册号码', ms: 'No. pendaftaran' },
  deletedBuyer: { en: 'Deleted account', zh: '已删除的账户', ms: 'Akaun telah dipadam' },
  item: { en: 'Item', zh: '商品', ms: 'Item' },
  qty: { en: 'Quantity', zh: '数量', ms: 'Kuantiti' },
  unit: { en: 'Unit', zh: '单位', ms: 'Unit' },
  unitPrice: { en: 'Price (RM)', zh: '单价 (RM)', ms: 'Harga (RM)' },
  amount: { en: 'Amount (RM)', zh: '金额 (RM)', ms: 'Amaun (RM)' },
  saving: { en: 'Saved (RM)', zh: '节省 (RM)', ms: 'Jimat (RM)' },
  orderedQty: { en: 'Short supply. Ordered:', zh: '缺货，原订数量：', ms: 'Bekalan kurang. Dipesan:' },
  subtotal: { en: 'Subtotal', zh: '小计', ms: 'Jumlah kecil' },
  deliveryFee: { en: 'Delivery', zh: '运费', ms: 'Penghantaran' },
  total: { en: 'Total', zh: '总额', ms: 'Jumlah' },
  paid: { en: 'Amount paid', zh: '已付金额', ms: 'Amaun dibayar' },
  refunded: { en: 'Amount refunded', zh: '已退金额', ms: 'Amaun dibayar balik' },
  balanceDue: { en: 'Balance due', zh: '应付余额', ms: 'Baki perlu dibayar' },
  refundDue: { en: 'Refund due', zh: '待退还金额', ms: 'Baki untuk dipulangkan' },
  wholesaleSaving: { en: 'Saved with wholesale', zh: '批发价共节省', ms: 'Jimat dengan harga borong' },
  paymentMethod: { en: 'Payment method', zh: '付款方式', ms: 'Kaedah bayaran' },
  paymentStatus: { en: 'Payment status', zh: '付款状态', ms: 'Status bayaran' },
  bankAccount: { en: 'Bank account', zh: '银行账户', ms: 'Akaun bank' },
  notEInvoice: {
    en: 'Computer-generated. This is not a MyInvois e-Invoice.',
    zh: '本单据由电脑生成，并非 MyInvois 电子发票。',
    ms: 'Dijana oleh komputer. Ini bukan e-Invois MyInvois.',
  },
} satisfies Record<string, Label>;
