import { failureInLog } from './log';

const BAD_FRAME = 'Error while decoding stream #0:1: Invalid data found when processing input\n';
const NOT_OPENED = 'Error initializing output stream: Error while opening encoder for output stream #0:0\n';
const NOT_SUBMITTED = (encoder) => `[vost#0:0/${encoder} @ 0x1] Error submitting video frame to the encoder\n`;

// The hardware's lines are those of FFmpeg's sources, not of a phone.
test.each([
  ['sessionLost', `[h264_videotoolbox @ 0x1] Cannot encode frame: -12903\n${NOT_SUBMITTED('h264_videotoolbox')}`],
  ['sessionLost', `[hevc_videotoolbox @ 0x1] Cannot create compression session: -12903\n${NOT_OPENED}`],
  ['sessionLost', `${BAD_FRAME}[h264_videotoolbox @ 0x1] Could not get pixel buffer pool.\n`],
  ['sessionLost', '[hevc @ 0x1] Failed to decode frame (invalid session, -12903)\nError while decoding stream #0:0'],
  ['sessionLost', NOT_SUBMITTED('h264_mediacodec')],
  ['sessionLost', '[hevc_mediacodec @ 0x1] Failed to dequeue output buffer (status=-1)\nError while decoding stream'],
  ['encoderRefused', `[h264_videotoolbox @ 0x1] Cannot create compression session: -12902\n${NOT_OPENED}`],
  ['encoderRefused', `[h264_mediacodec @ 0x1] MediaCodec configure failed, Generic error\n${NOT_OPENED}`],
  ['engineFailed', `${BAD_FRAME}${NOT_SUBMITTED('libvpx-vp9')}`],
  ['engineFailed', 'Could not write header for output file #0: Invalid data found when processing input'],
  ['engineFailed', 'Error initializing complex filters: Invalid data found when processing input'],
  ['engineFailed', 'Error while decoding stream #0:0: Not yet implemented in FFmpeg, patches welcome'],
  ['engineFailed', 'Error while decoding stream #0:0: Function not implemented'],
  ['engineFailed', '[mjpeg @ 0x1] mjpeg: unsupported coding type (c9)'],
  ['engineFailed', ''],
  ['outOfMemory', 'Error while decoding stream #0:0: Cannot allocate memory'],
  ['noStorage', `${BAD_FRAME}av_interleaved_write_frame(): No space left on device`],
  ['damaged', BAD_FRAME],
  ['damaged', '[mjpeg @ 0x1] overread 8'],
  ['damaged', `Error while decoding stream #0:1: Not yet implemented in FFmpeg, patches welcome\n${BAD_FRAME}`],
  ['damaged', '/scratch/a: corrupt decoded frame in stream 0'],
  ['damaged', '[png @ 0x1] inflate returned error -3\nError while decoding stream #0:0: Generic error'],
])('%s: %j', (code, log) => {
  expect(failureInLog(log)).toMatchObject({ code, detail: log });
});
