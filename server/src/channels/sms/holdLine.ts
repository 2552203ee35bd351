import type { LineState } from '@home-care-crm/core/lines/lineState';
import { setTimeout as delay } from 'node:timers/promises';
import { sendingWorker } from '../../conversations/outgoing/dispatcher';
import { MINUTE, SECOND } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Stop } from '../../platform/leases';
import { reportLine } from '../lines/lineStates';
import type { CarrierAccount } from './carrierAccount';
import { textLine } from './carrierTransport';
import { sweepParts } from './sentParts';
import { SmppLine } from './SmppLine';
import { storeDelivery } from './storeDelivery';
import { submitText } from './submitText';

/** A long text that is half out gets this long to finish before the line closes. */
const FINISH_MS = 3 * SECOND;

/** Binds to the carrier and carries every business's texts until it is stopped. */
export function holdLine(ctx: Context, account: CarrierAccount): Stop {
  const onError = (err: unknown): void => ctx.log.error({ err }, 'The text line met an error');
  let state: LineState = 'connecting';
  let reported = reportLine(ctx, 'text', state);
  const line = new SmppLine(account, {
    onState(next) {
      state = next;
      reported = reportLine(ctx, 'text', state);
      sendingWorker(ctx).wake();
    },
    onDelivery: delivery => storeDelivery(ctx, delivery),
    onError,
  });

  let sending: Promise<unknown> = Promise.resolve();
  textLine(ctx).held = {
    isReady: () => line.isReady,
    submit(text) {
      const submitted = submitText(line, text);
      sending = Promise.allSettled([sending, submitted]).then(() => null);
      return submitted;
    },
  };
  const upkeep = setInterval(() => {
    // A server that was losing the line may have written its state over ours.
    reported = reportLine(ctx, 'text', state);
    sweepParts(ctx).catch(onError);
  }, MINUTE);

  return async () => {
    clearInterval(upkeep);
    textLine(ctx).held = undefined;
    await Promise.race([sending, delay(FINISH_MS, null, { ref: false })]);
    await line.close();
    await reported;
  };
}
