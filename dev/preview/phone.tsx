import {PhoneApp} from 'app/PhoneApp';
import {createPhoneStore} from 'store/phone/createPhoneStore';
import {FakePhone} from '../fakes/FakePhone';
import {createBrowserDisk} from './browserDisk';
import {preview, renderDevice} from './deviceFrame';

const phone = new FakePhone(
  preview.link,
  preview.phoneConditions,
  createBrowserDisk('phone'),
);

// A download stands in for the share sheet.
phone.onShare = ({fileName, type, contentBase64}) =>
  Object.assign(document.createElement('a'), {
    download: fileName,
    href: `data:${type};base64,${contentBase64}`,
  }).click();

const services = phone.launch();
renderDevice(
  phone,
  <PhoneApp services={services} store={createPhoneStore(services)} />,
);
