import type { NameOutcome } from '../../domain/payments/model';
import type {
  IncomingPayment,
  NamedAccount,
  NameQuestion,
  NetworkRequest,
  OutgoingPayment,
  PaymentNetwork,
} from '../../functions/src/core/paymentNetwork';

/** Takes one request to the webhook, and gives the status to answer it with. */
export type Webhook = (request: NetworkRequest) => Promise<{ status: number }>;

/** Money that reached a payee. */
export interface Delivery {
  /** Their IBAN, or else their account number. */
  to: string | null;
  /** Decimal text, in the currency that they got. */
  amount: string;
  currency: string;
  reference: string;
}

export interface NetworkSandbox {
  /** A new adapter each time, as each instance of a function has its own. */
  connect(): PaymentNetwork;
  /** An adapter whose every request fails, such as one with a wrong key. */
  connectFailing(): PaymentNetwork;
  accounts: {
    /** One of the bank's own, which pays and is paid. */
    ours: NamedAccount;
    /** A business account at another bank. */
    open: NamedAccount;
    /** The network takes a payment to this one, and then rejects it. */
    closed: NamedAccount;
    switched: NamedAccount;
    /** Its bank answers no name checks. */
    unchecked: NamedAccount;
    /** An account in euros. */
    abroad: { name: string; iban: string; bic: string };
  };
  /**
   * Lets the network finish all that it has been asked, and hands `webhook` each request that it
   * makes. An event that is refused must come again by the end of the next call.
   */
  settle(webhook: Webhook): Promise<void>;
  /** One item for each time that this payment reached its payee. */
  deliveriesOf(paymentId: string): Promise<Delivery[]>;
  timesSentBack(incomingId: string): Promise<number>;
  /** What another bank can be made to do. */
  otherBank: {
    pay(payment: Omit<IncomingPayment, 'type' | 'id'>): Promise<void>;
    returnPayment(payment: OutgoingPayment): Promise<void>;
    checkName(question: NameQuestion): Promise<void>;
  };
}

/** What a payee should get. */
export const deliveryOf = (payment: OutgoingPayment): Delivery => ({
  to: payment.payee.iban ?? payment.payee.accountNumber,
  amount: payment.amountReceived ?? (payment.amountPence / 100).toFixed(2),
  currency: payment.currency,
  reference: payment.reference,
});

/** A question that should get each outcome. */
export const questionsFor = ({ accounts }: NetworkSandbox): Record<NameOutcome, NameQuestion> => ({
  match: { ...accounts.open, accountType: 'business' },
  close: { ...accounts.open, name: accounts.open.name.replace(/(\p{L}{4})\p{L}/u, '$1') },
  no_match: { ...accounts.open, name: 'Somebody Else Entirely' },
  wrong_type: { ...accounts.open, accountType: 'personal' },
  no_account: accounts.closed,
  switched: accounts.switched,
  unavailable: accounts.unchecked,
});
