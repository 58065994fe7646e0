import { foldText } from './text';

describe('foldText', () => {
  it.each([
    ['Pen A-3', 'pen a-3'],
    ['RÖSLI', 'rosli'],
    ['Ro\u0308sli', 'rosli'],
    ['Straße Ærø Łódź', 'strasse aero lodz'],
    ['Đồng Nai', 'dong nai'],
    ['İzmir Aydın', 'izmir aydin'],
    ['Ａ１０１', 'a101'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  it.each(['乾乳', 'ながの', 'алтай', 'पुणे', '횡성'])('leaves %s unchanged', (text) => {
    expect(foldText(text)).toBe(text);
  });
});
