// partysocket constructs a MessageEvent for each message, and React Native defines no such global.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, options: MessageEventInit<unknown> = {}) {
    super(type, options);
    this.data = options.data;
  }
}

Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
