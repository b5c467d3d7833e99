import {
  assemblePhoneServices,
  type PhoneServices,
} from 'services/phoneServices';
import type {PhoneConditions} from './conditions';
import {FakeDevice} from './FakeDevice';

export interface SharedFile {
  fileName: string | undefined;
  type: string;
  contentBase64: string | undefined;
}

export class FakePhone extends FakeDevice<PhoneConditions> {
  onShare: (file: SharedFile) => void = () => undefined;

  /** Starts a new process and returns the shipped services over its fakes. */
  launch(): PhoneServices {
    const {platform} = this.startProcess('phone');
    return assemblePhoneServices({
      ...platform,
      shareSheet: {
        open: async ({url, type}) => {
          if (!this.conditions.canShare) {
            throw new Error('No activity can handle the share intent');
          }
          const path = decodeURIComponent(url.slice('file://'.length));
          const contentBase64 = this.disk.files.get(path);
          this.onShare({fileName: path.split('/').at(-1), type, contentBase64});
        },
      },
    });
  }
}
