export const tenancy = {
  addEarlierMonths: 'Add earlier months',
  earlierMonthsOffer:
    'This lease began before you entered it. Add those months for a whole tax year and any arrears.',
  earlierMonthsHint:
    'Each month is filled in as paid in full on its due date. Change any that was not.',
  noEarlierMonths: 'No months are missing',
  noEarlierMonthsMessage: 'Every earlier month of this lease is in your books.',
  from: 'From',
  dueFor: 'Due, {{month}}',
  paidFor: 'Paid, {{month}}',

  prorate: 'Prorate first month',
  prorated:
    'The tenancy covers {{days}} of the {{daysInMonth}} days in {{month}}, which comes to {{amount}}.',
  useProratedWithFee: 'Use {{amount}} with the fee',
  useProrated: 'Use {{amount}}',
  rentsExceed:
    "Together the tenants here would pay {{total}}, more than the property's {{rent}}. If they share the rent, enter each one's share.",
  rentStarts: 'New rent starts',
  rentStartsHint: 'Earlier months stay as they are.',
  rentStartChoices: { thisMonth: 'This month', nextMonth: 'Next month' },

  leasesEnded: 'Leases that have ended',
  endedOn: 'Ended {{date}}',
  renew: 'Renew',
  renewLease: 'Renew lease',
  renewHint: 'To change the rent too, edit the tenant afterwards.',
  renewInPast: "The new lease end can't be in the past",
  nowMonthToMonth: '{{name}} now rents month to month.',
  movedOut: 'Moved out',

  moveOut: 'Move out',
  changeLastDay: 'Change last day',
  movesHistory:
    'All of their rent moves to that property too. If they have really moved home, move them out and add them there.',
  lastDayBeforeStart: "The last day can't be before lease start",
  cancelsRent_one:
    '{{amount}} of rent for {{count}} past month will no longer be due, and anything paid for it becomes credit.',
  cancelsRent_other:
    '{{amount}} of rent for {{count}} past months will no longer be due, and anything paid for them becomes credit.',
  deletesRepeats_one: '{{count}} repeating expense entered since that day will be deleted.',
  deletesRepeats_other: '{{count}} repeating expenses entered since that day will be deleted.',
  startAfterBilling:
    'Rent was billed before that lease start. To renew, change only the lease end. If the lease really began later, delete the earlier months first.',
  undoDeposit: 'Undo deposit settlement',
  undoDepositTitle: 'Hold the deposit again?',
  undoDepositMessage:
    'What you kept from it leaves your income, and any charge for damage is removed.',
  undoDepositFirst:
    'Damage was charged to the last month. Undo the deposit settlement before you change that month.',
  settleUp: 'Settle up',
  settleUpOffer: '{{name}} has left, and you still hold {{amount}} of theirs.',
  nothingToSettle: 'Nothing to settle',
  nothingToSettleMessage: 'You hold no deposit or credit for this tenant.',
  credit: 'Credit',
  creditRefund: 'Credit to refund',
  creditRefundHint: 'They have paid {{amount}} more than was due.',
  depositHeld: 'Deposit held',
  keptForArrears: 'Kept for arrears',
  keptForDamage: 'Kept for damage',
  keptHint: 'What you keep counts as income on the day below.',
  keptTooMuch: "You can't keep more than the deposit",
  depositRefunded: 'Deposit refunded',
  settledOn: 'Date settled',
  depositNote: 'From deposit',
  damageNote: 'Includes damage',
  creditRefundNote: 'Credit refunded',

  markAsSold: 'Mark as sold',
  markAsNotSold: 'Mark as not sold',
  sold: 'Sold',
  changeSoldOn: 'Change date sold',
  soldBeforeLease: "That is before {{name}}'s lease began. Check the date.",
  soldOn: 'Date sold',
  soldMessage:
    'Its tenancies, repeating expenses and reminders end on this day, and its history stays for tax. It still counts towards the Free limit.',
  soldInstead: 'If you have sold it, mark it as sold to keep its history for tax.',
  propertyIsSold: 'That property is marked as sold, so its rent and repeating expenses have ended.',
} as const;
