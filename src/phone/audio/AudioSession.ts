import { AudioManager, type SessionOptions } from 'react-native-audio-api';
import { TaskQueue } from '@/core/common/TaskQueue';

/** The mode `measurement` turns off the gain control and the filters of iOS. */
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker'],
  iosAllowHaptics: true,
};
/** Needs no microphone permission, and sounds even with the ring switch on silent. */
const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };

export interface AudioDevice {
  close(): Promise<unknown>;
}

export interface DeviceRequest<Device extends AudioDevice> {
  isRecording: boolean;
  /** Called with the session active. All devices of one session get the same rate. */
  openDevice(sampleRateHz: number): Promise<Device>;
  onInterruption(): void;
}

export interface DeviceLease<Device> {
  device: Device;
  /** Closes the device, and ends the session if that was its last one. */
  release(): void;
}

/** The system's audio session, which is active while a recorder or a player is open. */
export class AudioSession {
  private readonly requests = new Set<DeviceRequest<AudioDevice>>();
  private subscriptions: { remove(): void }[] = [];
  private sampleRateHz = 0;
  /** iOS stops the running recorder on deactivation, so a quick Pause and Play must not overlap. */
  private readonly queue = new TaskQueue();

  open<Device extends AudioDevice>(request: DeviceRequest<Device>): Promise<DeviceLease<Device>> {
    return this.queue.enqueue(async () => {
      try {
        await this.addRequest(request);
        const device = await request.openDevice(this.sampleRateHz);
        const close = (): Promise<unknown> =>
          device.close().finally(() => this.removeRequest(request));
        return { device, release: () => void this.queue.enqueue(close) };
      } catch (error) {
        await this.removeRequest(request);
        throw error;
      }
    });
  }

  private async addRequest(request: DeviceRequest<AudioDevice>): Promise<void> {
    this.requests.add(request);
    const isRecording = [...this.requests].some((other) => other.isRecording);
    AudioManager.setAudioSessionOptions(isRecording ? RECORDING_OPTIONS : PLAYBACK_OPTIONS);
    if (this.requests.size > 1) return;

    // On Android this takes the audio focus; losing it is the only sign of a call.
    AudioManager.observeAudioInterruptions('gainTransient');
    this.subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') this.reportInterruption();
      }),
      // iOS restarts its engine for a headset, and the sample counter does not show the gap.
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'NewDeviceAvailable' || reason === 'OldDeviceUnavailable') {
          this.reportInterruption();
        }
      }),
    ];
    await AudioManager.setAudioSessionActivity(true);
    // iOS settles on the hardware rate only at activation.
    this.sampleRateHz = AudioManager.getDevicePreferredSampleRate();
  }

  private async removeRequest(request: DeviceRequest<AudioDevice>): Promise<void> {
    this.requests.delete(request);
    if (this.requests.size > 0) return;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }

  private reportInterruption(): void {
    for (const request of [...this.requests]) request.onInterruption();
  }
}
