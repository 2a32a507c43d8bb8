import { ApiError } from '@/services/http';
import { RealtimeClient } from '@/services/realtime';

/** `delay` holds a packet until `releaseDelayedPackets`, so later ones overtake it. */
export type Fault = 'none' | 'drop' | 'duplicate' | 'delay';
export type PacketKind = 'event' | 'request' | 'acknowledgement';

/** The real client on a real socket, with a fault applied to each packet. */
export class FaultyRealtimeClient extends RealtimeClient {
  chooseFault: (kind: PacketKind, eventName: string) => Fault = () => 'none';
  private delayedPackets: (() => void)[] = [];

  /** Delivers the delayed packets in reverse order. */
  releaseDelayedPackets() {
    this.delayedPackets
      .splice(0)
      .reverse()
      .forEach((deliver) => deliver());
  }

  subscribe(name, listener) {
    let isSubscribed = true;
    const unsubscribe = super.subscribe(name, (body) =>
      this.transmit(this.chooseFault('event', name), () => isSubscribed && listener(body)),
    );
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  /** A dropped packet times out at once, in place of the real 15 seconds. */
  emitWithAck(name, body): Promise<any> {
    return new Promise((resolve, reject) => {
      const transmitOrTimeOut = (kind: PacketKind, deliver: () => void) => {
        const fault = this.chooseFault(kind, name);
        if (fault === 'drop') reject(new ApiError('timeout'));
        this.transmit(fault, deliver);
      };
      transmitOrTimeOut('request', () =>
        super
          .emitWithAck(name, body)
          .then((result) => transmitOrTimeOut('acknowledgement', () => resolve(result)), reject),
      );
    });
  }

  private transmit(fault: Fault, deliver: () => void) {
    if (fault === 'none' || fault === 'duplicate') deliver();
    if (fault === 'delay' || fault === 'duplicate') this.delayedPackets.push(deliver);
  }
}
