import { spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, choose, field, fixture, pickFile, pattern, shown, tone } from './app';
import { convertTo, fingerDrag, mouseDrag, slider, stepTo, strip, toggle, valueOf, inOneVisit } from './editor-steps';

test.use({ hasTouch: true });

const ffmpegLog = (...args) => spawnSync('ffmpeg', args, { encoding: 'utf8' }).output.join('');
const peakDb = (path) =>
  Number(/max_volume: (\S+)/.exec(ffmpegLog('-i', path, '-af', 'volumedetect', '-f', 'null', '-'))[1]);
const pictureHash = (path) => /MD5=\w+/.exec(ffmpegLog('-i', path, '-map', '0:v', '-c', 'copy', '-f', 'md5', '-'))[0];

test(
  'the sound tools',
  inOneVisit({
    async 'check 10: a trimmed, doubled, mono WAV lasts 5 s, and is as quiet as a finger set it'(page) {
      const source = fixture('tone.wav', ...tone(30), '-ac', '2');
      await pickFile(page, source);
      await field(page, 'Start time').fill('5');
      await field(page, 'End time').fill('0:15');
      await button(page, 'Speed').click();
      await stepTo(slider(page, 'Speed'), 200);
      await button(page, 'Channels').click();
      await choose(page, 'Mono');
      await button(page, 'Volume').click();
      await fingerDrag(slider(page, 'Volume'), -60);
      expect(await valueOf(slider(page, 'Volume'))).toBeLessThan(70);
      await stepTo(slider(page, 'Volume'), 50);
      await shown(page, 'Length 0:05.0');

      await button(page, 'Play').click();
      await expect.poll(() => valueOf(slider(page, 'Playhead'))).toBeLessThan(15_000);
      await expect(slider(page, 'Playhead')).toHaveAttribute('aria-valuenow', '15000');
      await expect(page.getByRole('alert')).toHaveCount(0);

      const saved = await convertTo(page, 'WAV');
      const { streams, format } = ffprobe(saved);
      expect(streams).toMatchObject([{ channels: 1 }]);
      expect(Math.abs(format.duration - 5)).toBeLessThan(0.05);
      expect(peakDb(saved) - peakDb(source)).toBeCloseTo(-6, 0);
    },

    async 'three hours of sound have their waveform'(page) {
      await pickFile(page, fixture('long.wav', '-f', 'lavfi', '-i', 'sine=f=100:r=1000:d=10800'));
      await expect(strip(page)).toBeVisible();
    },

    async 'handles follow a finger and a mouse, and a typed time counts when it is finished'(page) {
      await pickFile(page, fixture('tone.wav', ...tone(30)));
      const [start, end] = [field(page, 'Start time'), field(page, 'End time')];
      const pointsPerSecond = (await strip(page).boundingBox()).width / 30;
      await fingerDrag(slider(page, 'Start'), 5 * pointsPerSecond);
      await mouseDrag(slider(page, 'End'), -15 * pointsPerSecond);
      await expect(start).toHaveValue('0:05.0');
      await expect(end).toHaveValue('0:15.0');

      await end.fill('');
      await button(page, 'Next').click();
      await expect(page.getByRole('alert')).toHaveText(/^Enter an end time/);
      await expect(button(page, 'Next')).toBeDisabled();
      await end.fill('45');
      await expect(page.getByRole('alert')).toHaveText('The end can’t be after 0:30.0.');
      await end.fill('15');

      await start.clear();
      await start.pressSequentially('20');
      await end.clear();
      await end.pressSequentially('25');
      await button(page, 'Next').click();
      await expect(button(page, 'Convert')).toBeVisible();
      await page.goBack();
      await expect(start).toHaveValue('0:20.0');
      await expect(end).toHaveValue('0:25.0');
    },
  }),
);

test(
  'the sound of a video',
  inOneVisit({
    async 'Extract audio shows the length of the sound, and leaves no channels behind'(page) {
      await pickFile(page, fixture('early.mp4', ...pattern('size=160x120:d=6'), ...tone(2), '-ac', '2'));
      await shown(page, 'Length 0:06.0');
      await toggle(page, 'Extract audio').click();
      await shown(page, 'Length 0:02.0');
      await button(page, 'Channels').click();
      await choose(page, 'Left');
      await toggle(page, 'Extract audio').click();
      expect(ffprobe(await convertTo(page, 'MP4')).streams[1]).toMatchObject({ channels: 2 });
    },

    async 'Mute copies the picture'(page) {
      const source = fixture('clip.mp4', ...pattern('size=160x120:d=2'), ...tone(2));
      await pickFile(page, source);
      await expect(button(page, 'Track')).toHaveCount(0);
      await toggle(page, 'Mute').click();
      await button(page, 'Play').click();
      await expect(page.locator('video')).toHaveJSProperty('muted', true);
      const saved = await convertTo(page, 'MP4');
      expect(ffprobe(saved).streams).toHaveLength(1);
      expect(pictureHash(saved)).toBe(pictureHash(source));
    },

    async 'one of two audio tracks is chosen by its language'(page) {
      const tracks = [
        '-map',
        '0',
        '-map',
        '1',
        '-map',
        '1',
        '-metadata:s:a:0',
        'language=eng',
        '-metadata:s:a:1',
        'language=fra',
      ];
      await pickFile(page, fixture('two.mp4', ...pattern('size=160x120:d=2'), ...tone(2), ...tracks, '-ac:a:1', '2'));
      await button(page, 'Track').click();
      await choose(page, '2. FRA');
      expect(ffprobe(await convertTo(page, 'MP4')).streams).toMatchObject([{ codec_type: 'video' }, { channels: 2 }]);
    },
  }),
);
