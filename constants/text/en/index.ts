import { achievements } from './achievements';
import { audio } from './audio';
import { cardEditor } from './card-editor';
import { common } from './common';
import { credits } from './credits';
import { decks } from './decks';
import { failures } from './failures';
import { history } from './history';
import { home } from './home';
import { languages } from './languages';
import { leagues } from './leagues';
import { listening } from './listening';
import { lookup } from './lookup';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { pro } from './pro';
import { profile } from './profile';
import { pronunciation } from './pronunciation';
import { review } from './review';
import { save } from './save';
import { scan } from './scan';
import { signIn } from './sign-in';
import { stories } from './stories';
import { sync } from './sync';
import { translate } from './translate';
import { tutor } from './tutor';

export const en = {
  achievements,
  audio,
  cardEditor,
  common,
  credits,
  decks,
  failures,
  history,
  home,
  languages,
  leagues,
  listening,
  lookup,
  notifications,
  onboarding,
  pro,
  profile,
  pronunciation,
  review,
  save,
  scan,
  signIn,
  stories,
  sync,
  translate,
  tutor,
};

/** Every other language must have exactly these keys. */
export type Catalogue = typeof en;
