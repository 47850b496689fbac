import type { IncomingHttpHeaders } from 'node:http';
import type { AccountType, NameVerdict, Payment } from '../../../domain/payments/model';

export interface NamedAccount {
  name: string;
  sortCode: string;
  accountNumber: string;
}

export interface NameQuestion extends NamedAccount {
  accountType?: AccountType;
}

/** Its names and reference are already in the network's character set. */
export type OutgoingPayment = { payer: NamedAccount } & Pick<
  Payment,
  'id' | 'payee' | 'amountPence' | 'currency' | 'amountReceived' | 'reference' | 'purpose'
>;

export type Outcome =
  | { type: 'completed'; paymentId: string }
  /** The customer is shown the reason. */
  | { type: 'rejected'; paymentId: string; reason: string };

export interface IncomingPayment {
  type: 'incoming';
  /** The network's own id, which is the same on every repeat. */
  id: string;
  kind: Payment['kind'];
  /** Give either this, or the sort code and account number. */
  iban?: string;
  sortCode?: string;
  accountNumber?: string;
  /** In sterling. The network converts other currencies. */
  amountPence: number;
  /** What the payer sent, and how much of it made £1. Both are decimal text. */
  original?: { amount: string; currency: string; rate: string };
  payerName?: string;
  reference?: string;
}

export interface ReturnedPayment {
  id: string;
  reason: 'account_closed' | 'no_such_account';
}

export type NetworkEvent = Outcome | IncomingPayment | ({ type: 'nameCheck' } & NameQuestion);

export interface NetworkRequest {
  headers: IncomingHttpHeaders;
  /** The bytes as they were sent. It is empty for a request with no body. */
  rawBody: Buffer;
}

/** The way to other banks. docs/payment-network.md says how to connect one. */
export interface PaymentNetwork {
  checkName(question: NameQuestion): Promise<NameVerdict>;
  /** A repeated `id` must not be paid again. If it has an outcome, that is reported again. */
  send(payment: OutgoingPayment): Promise<void>;
  /** Returns an incoming payment to its sender, once however often it is asked. */
  sendBack(returned: ReturnedPayment): Promise<void>;
  /** Reads a request made to `paymentNetworkEvents`. Null unless it is provably the network's. */
  readEvent(request: NetworkRequest): Promise<NetworkEvent | null>;
}
