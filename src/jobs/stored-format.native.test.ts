import '../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from '../../test-support/scripted-device';
import { useJobs } from './queue';
import { restore } from './launch';
import { useSettings } from '../stores/settings';

// As release 0.1.0 stored them. A new format gets new records here; these never change.
const SETTINGS = {
  keepHistory: true,
  removeMetadataDefault: true,
  defaultFormats: { image: 'webp', video: 'mov', audio: 'mp3' },
};
const JOB = {
  id: 'myk2ulg5-9nm01i97',
  createdAt: '2027-01-06T11:51:59.765Z',
  source: {
    id: 'myk2ulg5-3t8g3yj0',
    origin: 'files',
    uri: 'myk2ulg5-3t8g3yj0',
    name: 'memo.aac',
    sizeBytes: 85022,
    kind: 'audio',
    format: 'aac',
    hasAudio: true,
    metadata: { title: 'Memo' },
    tracks: {
      demuxer: 'aac',
      audio: {
        index: 0,
        codec: 'aac',
        startMs: 0,
        endMs: 7709,
        kbps: 88.698,
        sampleRateHz: 44100,
        channels: 2,
        deep: false,
      },
    },
    durationMs: 7709,
  },
  edit: { rotation: 0, volume: 1, speed: 1, extractAudio: false },
  output: { format: 'm4a', metadata: { title: 'Memo' }, fileName: 'memo' },
  status: 'succeeded',
  progress: 1,
  outputUri: 'memo.m4a',
  outputSizeBytes: 84800,
  encodes: 0,
  elapsedMs: 310,
};

test('settings, History and outputs of format version 1 open whole', async () => {
  await AsyncStorage.multiSet([
    ['settings', JSON.stringify({ version: 1, settings: SETTINGS })],
    [`job:${JOB.id}`, JSON.stringify({ version: 1, job: JOB })],
  ]);
  disk.set('/app/outputs/memo.m4a', JOB.outputSizeBytes);
  await restore();

  const source = { ...JOB.source, uri: `/app/imports/${JOB.source.uri}` };
  expect(useSettings.getState()).toEqual(SETTINGS);
  expect(useJobs.getState().jobs).toEqual([{ ...JOB, source, outputUri: '/app/outputs/memo.m4a' }]);
  expect([...disk.keys()]).toEqual(['/app/outputs/memo.m4a']);
});
