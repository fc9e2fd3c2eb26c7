import { setImmediate as flushPromises } from 'node:timers/promises';
import { dropRequest, sendRequest } from './server';

export const FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'duplicateRequest',
  'delayRequest',
  'delayResponse',
];

/** Holds every request until `transmitPacket` decides its outcome, and logs the edits that the server accepted. */
export class FaultyNetwork {
  /** Each element takes a fault and completes one request or delayed response. */
  packets = [];
  /** Request bodies' edits with their `phoneIndex`, in the order of acceptance. */
  acceptedEdits = [];

  createHttpAdapter(phoneIndex) {
    return (config) =>
      new Promise((settleRequest) => {
        this.packets.push((fault) =>
          this.applyFault(fault, () => this.sendToServer(phoneIndex, config), settleRequest),
        );
      });
  }

  async sendToServer(phoneIndex, config) {
    const response = await sendRequest({ ...config, signal: undefined });
    if (config.method === 'put') {
      const rejectedIndexes = JSON.parse(response.data).rejections.map((rejection) => rejection.index);
      const edits = JSON.parse(config.data).edits.filter((_, index) => !rejectedIndexes.includes(index));
      this.acceptedEdits.push(...edits.map((edit) => ({ ...edit, phoneIndex })));
    }
    return response;
  }

  async applyFault(fault, sendToServer, settleRequest) {
    if (fault === 'duplicateRequest' || fault === 'delayRequest') this.packets.push(sendToServer);
    if (fault === 'dropRequest' || fault === 'delayRequest') return settleRequest(dropRequest());

    const response = await sendToServer();
    if (fault === 'dropResponse') return settleRequest(dropRequest());
    if (fault === 'delayResponse') return this.packets.push(() => settleRequest(response));
    return settleRequest(response);
  }

  /** Completes one held packet, then lets its phone run until its next request. */
  async transmitPacket(packetIndex, fault) {
    await flushPromises();
    if (this.packets.length === 0) return;
    const [deliverPacket] = this.packets.splice(packetIndex % this.packets.length, 1);
    await deliverPacket(fault);
    await flushPromises();
  }

  async transmitAllPackets() {
    do await this.transmitPacket(0, 'none');
    while (this.packets.length > 0);
  }
}
