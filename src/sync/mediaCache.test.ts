import { FakeFiles } from '@test/fakeFiles';

import { createDownloadError } from '@/services/media';

import { getMediaFile, MediaCache } from './mediaCache';

const FILE_BYTES = 10;

function createFile(id: string) {
  return getMediaFile({ id }, 'content');
}

/** Returns a cache whose downloads end when the test says so. */
function createCache({ files = new FakeFiles(), maxBytes = 1000 } = {}) {
  const requests = [];
  files.fetchContent = (request) =>
    new Promise((resolve, reject) => requests.push({ ...request, resolve, reject }));
  const cache = new MediaCache({
    directory: files.openDirectory('cache', 'media'),
    buildRequest: ({ name }) => ({ url: name, headers: {} }),
    maxBytes,
  });

  async function completeRequest(request = requests.at(-1)) {
    request.resolve(Buffer.alloc(FILE_BYTES));
    await new Promise(setImmediate);
  }

  async function downloadFile(id: string) {
    cache.startDownload(createFile(id));
    await completeRequest();
  }

  const getStatus = (id: string) => cache.getState(createFile(id).name).status;
  return { cache, files, requests, completeRequest, downloadFile, getStatus };
}

test('two requests for one file share a download', () => {
  const { cache, requests } = createCache();

  cache.startDownload(createFile('a'));
  cache.startDownload(createFile('a'));

  expect(requests).toHaveLength(1);
});

test('a downloaded file is ready after a restart', async () => {
  const { files, downloadFile } = createCache();
  await downloadFile('a');

  const restarted = createCache({ files });
  await restarted.cache.restoreFiles();

  expect(restarted.getStatus('a')).toBe('ready');
});

test('the least recently used file is evicted at the size bound', async () => {
  const { cache, files, downloadFile, getStatus } = createCache({ maxBytes: 2 * FILE_BYTES });
  await downloadFile('a');
  await downloadFile('b');
  cache.subscribe(createFile('a').name, () => {})();

  await downloadFile('c');

  expect(['a', 'b', 'c'].map(getStatus)).toEqual(['ready', 'absent', 'ready']);
  expect(files.listUris()).toHaveLength(2);
});

test('a file on screen is not evicted', async () => {
  const { cache, downloadFile, getStatus } = createCache({ maxBytes: FILE_BYTES });
  await downloadFile('a');
  cache.subscribe(createFile('a').name, () => {});

  await downloadFile('b');

  expect(getStatus('a')).toBe('ready');
});

test('a file that the system has deleted is absent when it is next displayed', async () => {
  const { cache, files, downloadFile, getStatus } = createCache();
  await downloadFile('a');
  files.contents.clear();

  cache.subscribe(createFile('a').name, () => {});
  await new Promise(setImmediate);

  expect(getStatus('a')).toBe('absent');
});

test('a cancelled download stays cancelled when the connection returns', () => {
  const { cache, requests, getStatus } = createCache();
  cache.startDownload(createFile('a'));

  cache.cancelDownload(createFile('a').name);
  cache.resetFailures();

  expect(requests[0].signal.aborted).toBe(true);
  expect(getStatus('a')).toBe('cancelled');
});

test('a failed download becomes absent when the connection returns', async () => {
  const { cache, requests, getStatus } = createCache();
  cache.startDownload(createFile('a'));
  requests[0].reject(createDownloadError(500));
  await new Promise(setImmediate);
  expect(getStatus('a')).toBe('failed');

  cache.resetFailures();

  expect(getStatus('a')).toBe('absent');
});

test('pausing aborts running downloads and holds new ones', () => {
  const { cache, requests } = createCache();
  cache.startDownload(createFile('a'));

  cache.setPaused(true);
  cache.startDownload(createFile('b'));

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('resuming completes a paused download', async () => {
  const { cache, completeRequest, getStatus } = createCache();
  cache.startDownload(createFile('a'));
  cache.setPaused(true);

  cache.setPaused(false);
  await completeRequest();

  expect(getStatus('a')).toBe('ready');
});

test('removing media deletes its content and its thumbnail', async () => {
  const { cache, files, downloadFile, completeRequest } = createCache();
  await downloadFile('a');
  await downloadFile('b');
  cache.startDownload(getMediaFile({ id: 'a' }, 'thumbnail'));
  await completeRequest();

  await cache.removeMedia(['a']);

  expect(files.listUris()).toEqual(['file:///cache/media/b.content']);
});

test('removed media that is not on screen can be downloaded when it is visible again', async () => {
  const { cache, downloadFile } = createCache();
  await downloadFile('a');

  await cache.removeMedia(['a']);

  expect(cache.getState(createFile('a').name).status).toBe('absent');
});

test.each([
  ['its media was removed', (cache) => cache.removeMedia(['a'])],
  ['the cache was closed', (cache) => cache.close()],
])('a download that completes after %s leaves no file', async (_, interrupt) => {
  const { cache, files, completeRequest } = createCache();
  cache.startDownload(createFile('a'));

  await interrupt(cache);
  await completeRequest();

  expect(files.listUris()).toEqual([]);
});
