import { startDesk } from './desk/start-desk';
import { startPhone } from './phone/start-phone';

const name = new URLSearchParams(location.search).get('phone');
if (name) window.phone = startPhone(name);

(name ? window.phone : startDesk()).catch((error: Error) => {
  document.body.innerText = error.message;
  throw error;
});
