import { createFileName } from './file-name';

describe('createFileName', () => {
  it.each([
    ['Launch review', 'Launch review.srt'],
    ['Q1/Q2: plan?', 'Q1 Q2 plan.srt'],
    ['../../etc/passwd', 'etc passwd.srt'],
    ['..', 'Sayline.srt'],
    ['/', 'Sayline.srt'],
    ['.hidden.', 'hidden.srt'],
    ['100% #1', '100 1.srt'],
    ['🎤🎉', '🎤🎉.srt'],
    ['会议记录', '会议记录.srt'],
    ['Con', 'Sayline Con.srt'],
    ['talk\u202Eexe', 'talk exe.srt'],
  ])('names the export of %j %j', (title, expected) => {
    expect(createFileName(title, 'srt')).toBe(expected);
  });

  it('puts the language of a translation before the extension', () => {
    expect(createFileName('Launch review', 'vtt', 'pt-BR')).toBe('Launch review.pt-BR.vtt');
  });

  it('keeps the longest title within 255 bytes', () => {
    const fileName = createFileName('🎤'.repeat(120), 'srt', 'zh-Hant');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
