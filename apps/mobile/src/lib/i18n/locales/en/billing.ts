export const billing = {
  price: "Price",
  pay: "Pay {{price}}",
  useCredit: "Pay with my credit",
  sent: "Your request was sent.",
  returned: "The request couldn’t go ahead. Open it to see your refund.",
  offline: "You’re offline. Reconnect to pay; your note is kept.",
  noStore: "No app store is available here. Use the iPhone or Android app to pay.",
  storeNotOffered: "This community doesn’t take payments from this phone’s store yet.",
  appleInBrief: "On the App Store, a refund from us is a credit for another request.",
  storeAway: "The store can’t sell this right now. Nothing was charged.",
  appleRefund: "Ask Apple for a refund",
  results: {
    cancelled: "Purchase cancelled. Nothing was charged.",
    failed: "The purchase didn’t go through. Your note is kept, so you can try again.",
    price_changed: "This designer’s price has just changed. Nothing was charged.",
  },
  terms: {
    credit:
      "You have a credit for this price from an earlier request. It is used first, so you pay nothing.",
    what: "Written advice, with up to 6 photos marked up by the designer.",
    when_one: "They have {{hours}} hours to accept, then {{count}} day to deliver.",
    when_other: "They have {{hours}} hours to accept, then {{count}} days to deliver.",
    refund:
      "A full refund if they decline or miss a deadline, or if you cancel before they accept.",
    appleRefund:
      "If they decline or miss a deadline, or you cancel before they accept, you get a credit for another request at this price. It never expires. Only Apple can return the money itself.",
  },
  checkout: {
    pending: {
      title: "Waiting for approval",
      message:
        "Your request goes to @{{handle}} as soon as the purchase is approved. You can close the app and come back later.",
    },
    paid: {
      title: "Paid, not sent yet",
      message:
        "Your payment is safe. Your request goes to @{{handle}} by itself once the server can confirm it. Don’t pay again.",
    },
    refused: {
      title: "Purchase not confirmed",
      message:
        "The store didn’t confirm this purchase, so @{{handle}} has no request. If you were charged, ask the store for a refund.",
    },
  },
  stopWaiting: {
    action: "Stop waiting",
    title: "Stop waiting?",
    message:
      "Do this if the purchase was turned down. If it is approved later, the request is still sent.",
  },
  sandbox: {
    label: "Sandbox store",
    hint: "Local mode charges nothing. Choose how the store answers.",
    approve: "Approve in the sandbox",
    answers: { purchased: "Approve", pending: "Wait", cancelled: "Cancel", failed: "Fail" },
  },
  settings: {
    title: "Designer settings",
    mode: "Designer mode",
    modeOff:
      "Choose your terms below, then turn this on to offer feedback at {{price}}, within {{days}}.",
    modeOn: "Your profile shows your badge and price.",
    accepting: "Accepting requests",
    acceptingHint: "Pausing leaves your open requests as they are.",
    turnaround: "Turnaround",
    turnaroundHint: "From when you accept.",
    price: "Price of a request",
    takeHome: "You earn {{amount}}",
    share: "You earn {{share}}% of the price.",
    shareAfterFee:
      "You earn {{share}}% of what is left after the store’s {{fee}}% fee. Local prices and taxes change it a little.",
    contact: "Payout contact",
    contactHint: "An email address or phone number for arranging your pay. Only staff see it.",
    contactSaved: "Payout contact saved.",
  },
  ledger: {
    title: "Earnings",
    empty: "Nothing yet.",
    rule: "An earning becomes payable {{days}} days after you deliver.",
    needsContact: "Add a payout contact above, so that you can be paid.",
    states: { pending: "Pending", payable: "Payable", paid_out: "Paid out", reversed: "Reversed" },
    afterDelivery: "Yours once you deliver",
    payableOn: "Payable on {{date}}",
    share: "Your share of {{gross}}",
    refunded: "The request was refunded",
    clawback: "Refunded after it was paid out",
    test: "A test purchase, never payable",
  },
};
