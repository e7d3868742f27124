import { describe, expect, it } from 'vitest';

import { generateAliases } from './generateAliases';

describe('generateAliases', () => {
  it('returns the traditional and pinyin forms of a simplified name', async () => {
    const aliases = await generateAliases({ names: { en: 'Carrot', zh: '红萝卜' }, aliases: [] });

    expect(aliases).toEqual(['紅蘿蔔', 'hong luo bo']);
  });

  it('returns the simplified and pinyin forms of a traditional alias', async () => {
    const aliases = await generateAliases({ names: { en: 'Potato' }, aliases: ['馬鈴薯'] });

    expect(aliases).toEqual(['马铃薯', 'ma ling shu']);
  });

  it('omits a form that is already a name or an alias', async () => {
    const aliases = await generateAliases({ names: { zh: '黄瓜' }, aliases: ['黃瓜'] });

    expect(aliases).toEqual(['huang gua']);
  });

  it('returns no alias for a product without Chinese text', async () => {
    const aliases = await generateAliases({ names: { en: 'Okra', ms: 'Bendi' }, aliases: ['kacang bendi'] });

    expect(aliases).toEqual([]);
  });
});
