/** What the development server's JSON endpoints return. */

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  /** The first six-digit number in the text, which is the sign-in code. */
  code: string | null;
  receivedAt: number;
}

export interface PushRequest {
  token: string;
  title: string;
  body: string;
  orderId: string | null;
}

export interface SentPush extends PushRequest {
  /** Increases by one with each push; `GET /api/pushes?afterId=N` returns the later ones. */
  id: number;
  sentAt: number;
}
