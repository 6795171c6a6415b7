import AsyncStorage from '@react-native-async-storage/async-storage';

import { cancelJobs, closeDrafts, useJobs } from '@/jobs';
import { restore } from '@/jobs/launch';

import { disk, runs, settle } from '../scripted-device';

/** Kills the app and opens it again. Only what was stored at the moment of the kill is left. */
export async function relaunch() {
  await settle();
  const [records, files] = [await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...disk]];
  cancelJobs(useJobs.getState().jobs.map(({ id }) => id));
  await settle();
  closeDrafts();
  useJobs.setState(useJobs.getInitialState());
  await settle();

  runs.length = 0;
  if (records.length > 0) await AsyncStorage.multiSet(records);
  files.forEach(([path, size]) => disk.set(path, size));
  await restore();
}
