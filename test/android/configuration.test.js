import {readAppSource, readAppXml, readLibraryXml} from './androidProject';

test.each([
  ['watch', 'phone'],
  ['phone', 'watch'],
])('the %s looks up the capability that the %s declares', (flavor, peer) => {
  const [resources] = readAppXml(`${peer}/res/values/wear.xml`).resources;
  const [capability] = resources['string-array'][0].item;

  expect(readAppSource(`${flavor}/java/app/hashmark/Flavor.kt`)).toContain(
    `PEER_CAPABILITY = "${capability}"`,
  );
});

test('requests are sent to the path that the listener service filters', () => {
  const [manifest] = readAppXml('main/AndroidManifest.xml').manifest;
  const service = manifest.application[0].service.find(
    element => element['android:name'] === '.link.LinkListenerService',
  );
  const requestPath = service['intent-filter'][0].data[0]['android:path'];

  expect(readAppSource('main/java/app/hashmark/link/PeerClient.kt')).toContain(
    `REQUEST_PATH = "${requestPath}"`,
  );
});

test("react-native-share's FileProvider covers the cache directory", () => {
  const [paths] = readLibraryXml(
    'react-native-share/android/src/main/res/xml/share_download_paths.xml',
  ).paths;

  expect(paths['cache-path']).toEqual([expect.objectContaining({path: '/'})]);
});
