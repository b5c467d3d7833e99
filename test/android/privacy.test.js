import {
  findSourceFiles,
  getMergedPermissions,
  readAppXml,
} from './androidProject';

test('the watch release has only the documented permissions', () => {
  expect(getMergedPermissions('watch', 'release')).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the phone release has only the documented permissions', () => {
  expect(getMergedPermissions('phone', 'release')).toEqual(['WAKE_LOCK']);
});

test('the release manifest removes INTERNET from any dependency', () => {
  const [manifest] = readAppXml('release/AndroidManifest.xml').manifest;

  expect(manifest['uses-permission']).toContainEqual({
    'android:name': 'android.permission.INTERNET',
    'tools:node': 'remove',
  });
});

test.each(['debug', 'debugOptimized'])(
  'the %s build has INTERNET for Metro',
  buildType => {
    expect(getMergedPermissions('watch', buildType)).toContain('INTERNET');
  },
);

test.each(['debug', 'release'])(
  'the phone %s build has no microphone permission',
  buildType => {
    expect(getMergedPermissions('phone', buildType)).not.toContain(
      'RECORD_AUDIO',
    );
  },
);

test('the manifest disables backup', () => {
  const [manifest] = readAppXml('main/AndroidManifest.xml').manifest;

  expect(manifest.application[0]).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('the data extraction rules exclude each domain from cloud backup', () => {
  const document = readAppXml('main/res/xml/data_extraction_rules.xml');

  expect(document['data-extraction-rules'][0]['cloud-backup']).toEqual([
    {
      exclude: [
        {domain: 'root', path: '.'},
        {domain: 'file', path: '.'},
        {domain: 'database', path: '.'},
        {domain: 'sharedpref', path: '.'},
        {domain: 'external', path: '.'},
      ],
    },
  ]);
});

test('no source uses DataClient, whose items Google backs up', () => {
  expect(findSourceFiles(/DataClient|PutData(Map)?Request/)).toEqual([]);
});

test('only PeerClient, which requires a nearby node, sends to the peer', () => {
  expect(findSourceFiles(/get(Message|Channel)Client/)).toEqual([
    'PeerClient.kt',
  ]);
});
