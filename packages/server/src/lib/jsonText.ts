// A reply that PostgreSQL has written as JSON, which can be sent on unparsed.

export class JsonText<Value> {
  constructor(readonly text: string) {}

  toJSON(): Value {
    return JSON.parse(this.text);
  }
}
