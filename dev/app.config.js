import appJson from '../app.json';

// Expo resolves asset paths from the project root, which here is one level down.
export default JSON.parse(JSON.stringify(appJson).replaceAll('./assets/', '../assets/'));
