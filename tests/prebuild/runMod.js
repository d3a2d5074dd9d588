/** Runs the mod that `plugin` registers as `modName` on `platform`, and returns its results. */
async function runMod(plugin, { platform, modName, modRequest = {}, modResults }) {
  const config = plugin({ name: 'Sidecard', slug: 'sidecard' });
  const modConfig = await config.mods[platform][modName]({ ...config, modRequest, modResults });
  return modConfig.modResults;
}

module.exports = { runMod };
