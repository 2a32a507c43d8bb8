/** A minimal XMPP client. It matches stanzas with regular expressions, to use little CPU. */
import { once } from 'node:events';
import net from 'node:net';

import { type ChatProtocol, createTimedPromise, exitWithError, getItem, HOST } from './protocol';

const DOMAIN = 'localhost';
const PASSWORD = 'benchmark';
// A read can end inside the start of a body, so this many characters are kept for the next one.
const RETAINED_LENGTH = 32;

class XmppClient {
  readonly jid: string;
  private readonly socket: net.Socket;
  private buffer = '';
  private pendingRequest: { pattern: RegExp; resolve: (match: string) => void } | null = null;

  constructor(
    port: number,
    private readonly username: string,
    private readonly onMessage: (messageNumber: number) => void,
  ) {
    this.jid = `${username}@${DOMAIN}`;
    this.socket = net.connect({ host: HOST, port, noDelay: true }).setEncoding('utf8');
    this.socket.on('data', (data: string) => this.handleData(data));
    this.socket.on('error', exitWithError);
    this.socket.on('close', () => exitWithError(`The server closed the socket of ${this.jid}`));
  }

  async logIn(): Promise<void> {
    await once(this.socket, 'connect');
    await this.openStream();
    // An existing account gives a conflict error; SASL reports any other failure.
    await this.sendIq(
      'register',
      `<query xmlns='jabber:iq:register'><username>${this.username}</username>` +
        `<password>${PASSWORD}</password></query>`,
    );
    const credentials = Buffer.from(`\0${this.username}\0${PASSWORD}`).toString('base64');
    const result = await this.sendRequest(
      `<auth xmlns='urn:ietf:params:xml:ns:xmpp-sasl' mechanism='PLAIN'>${credentials}</auth>`,
      /<(success|failure)/,
    );
    if (result !== '<success') throw new Error(`SASL PLAIN failed for ${this.jid}`);
    await this.openStream();
    await this.sendIq(
      'bind',
      `<bind xmlns='urn:ietf:params:xml:ns:xmpp-bind'><resource>load</resource></bind>`,
    );
    await this.sendRequest(`<presence xmlns='jabber:client'/>`, /<presence/);
  }

  async joinRoom(roomJid: string): Promise<void> {
    await this.sendRequest(
      `<presence xmlns='jabber:client' to='${roomJid}/${this.username}'>` +
        `<x xmlns='http://jabber.org/protocol/muc'><history maxstanzas='0'/></x></presence>`,
      /code=['"]110['"]/,
    );
  }

  sendMessage(to: string, type: 'chat' | 'groupchat', body: string): void {
    this.socket.write(
      `<message xmlns='jabber:client' to='${to}' type='${type}' id='m${parseInt(body, 10)}'>` +
        `<body>${body}</body></message>`,
    );
  }

  private handleData(data: string): void {
    this.buffer += data;
    if (this.pendingRequest) {
      const match = this.buffer.match(this.pendingRequest.pattern);
      if (!match) return;
      this.pendingRequest.resolve(match[0]);
      this.pendingRequest = null;
      this.buffer = '';
      return;
    }
    let consumedLength = 0;
    for (const match of this.buffer.matchAll(/<body>(\d+) /g)) {
      this.onMessage(Number(match[1]));
      consumedLength = match.index + match[0].length;
    }
    this.buffer = this.buffer.slice(consumedLength).slice(-RETAINED_LENGTH);
  }

  private sendRequest(xml: string, pattern: RegExp): Promise<string> {
    return createTimedPromise(`response to ${this.jid} matching ${pattern}`, (resolve) => {
      this.buffer = '';
      this.pendingRequest = { pattern, resolve };
      this.socket.write(xml);
    });
  }

  private sendIq(id: string, payload: string): Promise<string> {
    return this.sendRequest(
      `<iq xmlns='jabber:client' type='set' id='${id}'>${payload}</iq>`,
      new RegExp(`<iq [^>]*id=['"]${id}['"][^>]*>`),
    );
  }

  private openStream(): Promise<string> {
    return this.sendRequest(
      `<stream:stream xmlns='jabber:client' xmlns:stream='http://etherx.jabber.org/streams' ` +
        `to='${DOMAIN}' version='1.0'>`,
      /<\/stream:features>/,
    );
  }
}

export function createXmppProtocol(port: number): ChatProtocol {
  const clients: XmppClient[] = [];
  return {
    connectClient(clientIndex, onMessage) {
      const client = new XmppClient(port, `user${clientIndex}`, onMessage);
      clients[clientIndex] = client;
      return client.logIn();
    },
    openDirectChat(senderIndex, recipientIndex) {
      const { jid } = getItem(clients, recipientIndex);
      return (body) => getItem(clients, senderIndex).sendMessage(jid, 'chat', body);
    },
    async openGroup(memberCount) {
      const roomJid = `room${Date.now()}@conference.${DOMAIN}`;
      for (const client of clients.slice(0, memberCount)) await client.joinRoom(roomJid);
      return (body) => getItem(clients, 0).sendMessage(roomJid, 'groupchat', body);
    },
  };
}
