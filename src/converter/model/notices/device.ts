export const DEVICE_NOTICES = {
  shrunkForEncoder: ({ shortSide }: { shortSide: number }) =>
    `This device's encoder refused the planned size, so the picture is ${shortSide}p.`,
};
