export const en = {
  labels: {
    client: 'Client',
    services: 'Service',
    staff: 'With',
    attendee: 'For',
    price: 'Price',
    paid: 'Paid online',
    due: 'Still to pay',
    refund: 'Refund',
    kept: 'Deposit kept',
    previousTime: 'Was',
    furtherDates: 'Also on',
  },
  formatFromPrice: (price: string): string => `from ${price}`,
  formatFurtherCount: (count: number): string => `and ${count} more`,
  client: {
    titles: {
      confirmed: 'Your appointment is confirmed',
      moved: 'Your appointment has been moved',
      cancelled: 'Your appointment has been cancelled',
      business_deleted: 'Your appointment has been cancelled',
      late_payment: 'Your payment is being refunded',
      reminder: 'Appointment reminder',
    },
    manageButton: 'View, move or cancel',
    cancelButton: 'View or cancel',
    rebookButton: 'View or rebook',
    noReplyNote: 'Replies to this e-mail do not reach the salon. If you have a question, please call.',
    cancelledBySalon: 'The salon has had to cancel this appointment.',
    cancelledByClient: 'This appointment was cancelled at your request.',
    businessDeleted: 'The salon has stopped using this booking system, so its upcoming appointments were cancelled.',
    latePayment: 'Your payment arrived after your reservation had ended, so this appointment was not booked.',
    describeRefund: (amount: string): string =>
      `You get ${amount} back in your bank account, usually within a few working days.`,
    describeMissingRefund: (phone: string): string => `If the refund does not arrive, call the salon on ${phone}.`,
    describeRebookingByPhone: (phone: string): string => `To make a new appointment, call ${phone}.`,
    describeKeptDeposit: (amount: string): string =>
      `The cancellation deadline had passed, so the salon keeps your deposit of ${amount}.`,
    describeDeadline: (deadline: string): string => `You can move or cancel free of charge until ${deadline}.`,
    describePassedDeadline: (phone: string): string =>
      `It is too late to move this appointment online. To move it, call ${phone}.`,
    describeLateDepositTerms: (amount: string): string =>
      `If you cancel now or do not show up, the salon keeps your deposit of ${amount}.`,
    describeDepositTerms: (amount: string): string =>
      `If you cancel late or do not show up, the salon keeps your deposit of ${amount}.`,
  },
  owner: {
    titles: {
      confirmed: 'New booking',
      moved: 'Appointment moved',
      cancelled: 'Appointment cancelled',
      refund_failed: 'Refund failed',
    },
    describeFailedRefund: (amount: string): string =>
      `The refund of ${amount} failed. Open the appointment in the app to try again.`,
    fallbackNote: 'You get this e-mail because no notification could reach your phone. See Settings in the app.',
  },
  waitlist: {
    titles: { joined: 'You are on the waitlist', slot_opened: 'A time has become available' },
    joined: 'If a time becomes available on this day, you get one message with a link to book it.',
    slotOpened: 'The time is not reserved for you: whoever books first has it.',
    firstTime: 'First available time',
    bookButton: 'Choose a time',
    leaveLink: 'Leave the waitlist',
  },
};

export type Texts = typeof en;
