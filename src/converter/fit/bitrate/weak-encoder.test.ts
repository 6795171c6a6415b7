import { hardware, launchPhone } from '../../../../test-support/phone-ffmpeg';
import { lavfi, make } from '../../../../test-support/timed';

const picture = lavfi('testsrc2=s=320x180:d=6,noise=alls=12:allf=t');
const clip = make('clip.mp4', ...picture, ...lavfi('sine=d=6'), '-preset', 'ultrafast', '-crf', '16');

// The phone's hardware is played by x264 at a constant rate, with no B-frames or lookahead.
test.each([0.7, 1.3])(
  'a weak encoder that writes %d of its bitrate fills a target, and the next one at the first try',
  async (overshoot) => {
    Object.assign(hardware, { api: 'mediacodec', overshoot });
    const phone = launchPhone();
    for (const [targetSizeBytes, mostEncodes] of [
      [300_000, 2],
      [400_000, 1],
    ]) {
      const job = await phone.convert(clip, { output: { targetSizeBytes } });
      expect(job.outputSizeBytes).toBeLessThanOrEqual(targetSizeBytes);
      expect(job.outputSizeBytes).toBeGreaterThanOrEqual(0.9 * targetSizeBytes);
      expect(job.encodes).toBeLessThanOrEqual(mostEncodes);
    }
  },
);
