// The native half of ffmpeg-kit-react-native, following its Java and C.
import { EventEmitter } from 'node:events';

import { nodeFFmpeg } from '@/platform/node/ffmpeg';

import { runCommandLine } from './command-line';
import { valueOf, without } from './options';

const LEVELS = { quiet: -8, panic: 0, fatal: 8, error: 16, warning: 24, info: 32 };
const CANCELLED = 255;

export const events = new EventEmitter();

const sessions = new Map();
let lastSessionId = 0;
/** One for the whole process: each command that starts sets it for all that are running. */
let logLevel = LEVELS.info;

function create(type, args) {
  const session = { sessionId: ++lastSessionId, type, command: args.join(' ') };
  sessions.set(session.sessionId, { ...session, args, logs: [], returnCode: null });
  return session;
}

function find(sessionId) {
  if (!sessions.has(sessionId)) throw new Error('Session not found.');
  return sessions.get(sessionId);
}

function start(session) {
  logLevel = LEVELS[valueOf(session.args, '-loglevel') ?? valueOf(session.args, '-v') ?? 'info'];
  session.stop = new AbortController();
}

function entryFor(line) {
  const [tag = '', name = 'info'] = /\[(panic|fatal|error|warning|info)\] /.exec(line) ?? [];
  return { level: LEVELS[name], message: `${line.replace(tag, '')}\n` };
}

async function execute(session) {
  start(session);
  const { sessionId, stop } = session;
  const args = ['-loglevel', 'repeat+level+info', ...without(session.args, '-loglevel', '-v')];
  const { exitCode, log } = await runCommandLine(args, {
    signal: stop.signal,
    onStats: ({ timeMs: time, sizeBytes: size }) =>
      events.emit('FFmpegKitStatisticsCallbackEvent', { sessionId, time, size }),
  });
  session.logs = (log.match(/[^\r\n]+/g) ?? []).map(entryFor).filter(({ level }) => level <= logLevel);
  session.returnCode = stop.signal.aborted ? CANCELLED : exitCode;
  events.emit('FFmpegKitCompleteCallbackEvent', { sessionId });
}

export const nativeModule = {
  getLogLevel: async () => LEVELS.info,
  getPlatform: async () => 'fake',
  getArch: async () => process.arch,
  getPackageName: async () => 'full',
  isLTSBuild: async () => false,
  enableRedirection: async () => {},
  disableLogs: async () => {},
  setSessionHistorySize: async () => {},
  clearSessions: async () => sessions.clear(),
  getSession: async (id) => find(id),

  ffmpegSession: async (args) => create(1, args),
  asyncFFmpegSessionExecute: async (id) => void setImmediate(execute, find(id)),
  // A request that comes before the session's thread starts is lost.
  cancelSession: async (id) => sessions.get(id)?.stop?.abort(),
  abstractSessionGetReturnCode: async (id) => find(id).returnCode,
  abstractSessionGetAllLogs: async (id) => find(id).logs,

  mediaInformationSession: async (args) => create(3, args),
  async mediaInformationSessionExecute(id) {
    const session = find(id);
    start(session);
    session.information = await nodeFFmpeg.probe(session.args);
    session.returnCode = session.information ? 0 : 1;
  },
  getMediaInformation: async (id) => find(id).information ?? null,
};
