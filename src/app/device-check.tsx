export { DeviceCheckScreen as default } from '@/components/device-check/DeviceCheckScreen';
