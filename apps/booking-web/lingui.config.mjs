import baseConfig from '../../lingui.base.mjs';

export default baseConfig;
