import { perServer, type Context } from '../../platform/context';
import type { TrunkLine } from './voiceLine';

const TO_THE_HOLDER = 'voice-line';

type Command = keyof TrunkLine;
type Result<Name extends Command> = Awaited<ReturnType<TrunkLine[Name]>>;
/** Null comes from a server that does not hold the line, or whose attempt failed. */
type Reply = { result: unknown } | null;

/** The trunk, while this server holds it. */
export const heldTrunk = perServer((): { line: TrunkLine | null } => ({ line: null }));

async function runHere(ctx: Context, name: Command, args: unknown[]): Promise<Reply> {
  const { line } = heldTrunk(ctx);
  try {
    return line && { result: await Reflect.apply(line[name], line, args) };
  } catch (err) {
    ctx.log.error({ err, command: name }, 'The voice line failed');
    return null;
  }
}

function runElsewhere({ io }: Context, name: Command, args: unknown[]): Promise<Reply> {
  return new Promise(resolve => {
    // A dead server makes this time out, and the replies of the living still count.
    io.serverSideEmit(TO_THE_HOLDER, name, args, (_timeout: unknown, replies: Reply[] = []) =>
      resolve(replies.find(reply => reply) ?? null),
    );
  });
}

export function takeCommandsFromOtherServers(ctx: Context): void {
  ctx.io.on(TO_THE_HOLDER, (name: Command, args: unknown[], reply: (reply: Reply) => void) => {
    void runHere(ctx, name, args).then(reply);
  });
}

/** The SIP line, whichever server holds it. It never rejects: each command has its way to fail. */
export function trunkLine(ctx: Context): TrunkLine {
  const command =
    <Name extends Command>(name: Name, whenDown: Result<Name>) =>
    async (...args: Parameters<TrunkLine[Name]>): Promise<Result<Name>> => {
      const run = heldTrunk(ctx).line || !ctx.pool ? runHere : runElsewhere;
      const reply = await run(ctx, name, args);
      return reply ? (reply.result as Result<Name>) : whenDown;
    };
  return {
    dial: command('dial', 'line_failed'),
    answer: command('answer', false),
    press: command('press', undefined),
    release: command('release', undefined),
    hangUp: command('hangUp', undefined),
    connectApp: command('connectApp', 'down'),
    startGreeting: command('startGreeting', undefined),
    finishGreeting: command('finishGreeting', false),
  };
}
