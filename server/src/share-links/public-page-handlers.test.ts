import { randomUUID } from 'node:crypto';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const AUDIO = Buffer.from('0123456789');
const UNAVAILABLE_TITLE = 'This link is no longer available';

async function shareNote({ includeAudio = false, ...noteFields } = {}) {
  const user = await server.signIn();
  const noteId = await insertDoneNote(server.context, {
    ownerId: user.id,
    segments: ['Good morning.', 'Please sit down.'],
    audio: AUDIO,
    ...noteFields,
  });
  const params = { noteId };
  const { url } = await user.call('shareNote', { params, body: { includeAudio } });
  return { user, params, url };
}

async function fetchText(url, headers = {}) {
  return (await fetch(url, { headers })).text();
}

describe('the public page', () => {
  it('shows the title, date, duration and timed transcript without a session', async () => {
    const { url } = await shareNote({ createdAt: new Date('2026-03-02T09:30:00Z') });

    const html = await fetchText(url);

    for (const text of ['Launch review', 'March 2, 2026', '0:10', '00:05', 'Please sit down.']) {
      expect(html).toContain(text);
    }
  });

  it('shows a correction instead of the recognized text', async () => {
    const { user, params, url } = await shareNote();
    await user.call('correctSegment', {
      params: { ...params, segmentIndex: 0 },
      body: { text: 'Good evening.', transcriptRevision: 0 },
    });

    const html = await fetchText(url);

    expect(html).toContain('Good evening.');
    expect(html).not.toContain('Good morning.');
  });

  it('exposes no email, tag, user id or note id', async () => {
    const { user, params, url } = await shareNote({ includeAudio: true });
    const tagId = randomUUID();
    await user.call('createTag', { params: { tagId }, body: { name: 'confidential' } });
    await user.call('setNoteTag', { params: { ...params, tagId }, body: { isAttached: true } });

    const html = await fetchText(url);

    for (const secret of [user.email, user.id, params.noteId, 'confidential']) {
      expect(html).not.toContain(secret);
    }
  });

  it('escapes markup in the title and the transcript', async () => {
    const text = '</title><b>"R&D"</b> <%= it.title %>';
    const { url } = await shareNote({ title: text, segments: [text] });

    const html = await fetchText(url);

    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&quot;R&amp;D&quot;&lt;/b&gt; &lt;%= it.title %&gt;');
  });

  it('forbids indexing, caching, referrers and third-party requests', async () => {
    const { url } = await shareNote();

    const { headers } = await fetch(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none'(; [a-z-]+ '(self|none)')+$/,
      ),
    });
  });

  it.each(['ar', 'he'])('sets a transcript in %s right to left', async languageDetected => {
    const { url } = await shareNote({ languageDetected });

    expect(await fetchText(url)).toContain('<ol class="transcript" dir="rtl"');
  });

  it.each([
    ['de-AT,de;q=0.9,en;q=0.8', 'Geteiltes Transkript'],
    ['fr,de;q=0.5,en;q=0.7', 'Shared transcript'],
    ['ja', 'Shared transcript'],
    [';;,q=', 'Shared transcript'],
  ])('answers Accept-Language %j with %j', async (acceptLanguage, expected) => {
    const { url } = await shareNote();

    expect(await fetchText(url, { 'accept-language': acceptLanguage })).toContain(expected);
  });

  it.each([
    [{ status: 'transcribing' }, 'This transcript isn’t finished yet.'],
    [{ segments: [] }, 'No speech was found'],
  ])('explains the missing text of a note with %j', async (noteFields, expected) => {
    const { url } = await shareNote(noteFields);

    expect(await fetchText(url)).toContain(expected);
  });

  it('has no player unless the link includes audio', async () => {
    const { url } = await shareNote({ includeAudio: false });

    expect(await fetchText(url)).not.toContain('<audio');
  });

  it.each(['revokeShareLink', 'deleteNote'])('is unavailable after %s', async routeName => {
    const { user, params, url } = await shareNote();

    await user.call(routeName, { params });

    expect(await fetchText(url)).toContain(UNAVAILABLE_TITLE);
  });

  it.each(['A'.repeat(22), 'cut-off', '%00', 'é'])('is unavailable for the id %j', async linkId => {
    const response = await fetch(`${server.baseUrl}/s/${linkId}`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain(UNAVAILABLE_TITLE);
  });
});

describe('the public audio', () => {
  it('serves the requested byte range', async () => {
    const { url } = await shareNote({ includeAudio: true });

    const response = await fetch(`${url}/audio`, { headers: { range: 'bytes=2-4' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
  });

  it('stops when the owner turns Include audio off', async () => {
    const { user, params, url } = await shareNote({ includeAudio: true });

    await user.call('shareNote', { params, body: { includeAudio: false } });

    expect((await fetch(`${url}/audio`)).status).toBe(404);
  });

  it.each(['revokeShareLink', 'deleteNote'])('stops after %s', async routeName => {
    const { user, params, url } = await shareNote({ includeAudio: true });

    await user.call(routeName, { params });

    expect((await fetch(`${url}/audio`)).status).toBe(404);
  });

  it('exposes no note id while the audio is not ready', async () => {
    const { params, url } = await shareNote({ includeAudio: true, audio: undefined });

    expect(await fetchText(`${url}/audio`)).not.toContain(params.noteId);
  });
});

describe('the page assets', () => {
  it('serves every font that the style sheet names', async () => {
    const styleSheetUrl = `${server.baseUrl}/assets/page.css`;
    const paths = Array.from(
      (await fetchText(styleSheetUrl)).matchAll(/url\((.+?)\)/g),
      match => match[1],
    );

    const responses = await Promise.all(paths.map(path => fetch(new URL(path, styleSheetUrl))));

    expect(new Set(responses.map(response => response.headers.get('content-type')))).toEqual(
      new Set(['font/woff2']),
    );
  });

  it('answers 404 for another file name', async () => {
    expect((await fetch(`${server.baseUrl}/assets/package.json`)).status).toBe(404);
  });
});
