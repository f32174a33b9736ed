/** Applies `plugin` to an empty config, runs one of its mods on `modResults` and returns the result. */
export async function runMod(plugin, { platform, modName, modResults, platformProjectRoot }) {
  const config = plugin({ name: 'test', slug: 'test' });
  const result = await config.mods[platform][modName]({
    ...config,
    modResults,
    modRequest: { platform, modName, platformProjectRoot },
  });
  return result.modResults;
}
