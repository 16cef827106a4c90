// Decides the language on screen, and keeps the account's the same, so that
// refusals and mail come in it too. A choice needs no connection.

import { meApi, type Account } from '@shiftline/shared/contracts/me';
import { isLanguage, type Language } from '@shiftline/shared/words/languages';
import { i18n } from '../i18n/i18n';
import { readPreference, savePreference } from './preferences';
import { queryKeys } from './queryKeys';
import type { Session } from './session';

/** The phone's first language that we have. A tag is such as de-AT. */
const firstKnown = (tags: readonly string[]) =>
  tags.map(tag => tag.split('-')[0]).find(isLanguage);

/** Many phones are in English for want of another, so the site's goes first. */
const languageOf = (account: Account, ofPhone?: Language) =>
  [
    account.language,
    ofPhone !== 'en' && ofPhone,
    account.organisation.language,
  ].find(isLanguage);

/** Resolves to the function that the language picker calls. */
export async function followLanguage(
  { api, state, reachable, updateAccount }: Session,
  phoneLanguages: readonly string[]
) {
  const ofPhone = firstKnown(phoneLanguages);
  /** Chosen on this phone, and not yet on the account. */
  let unsent = [await readPreference('unsentLanguage')].find(isLanguage);
  /** Outlasts a sign-in, so that they can read why it ended. */
  let reader = state.get().account;
  let isSending = false;

  function setUnsent(language?: Language) {
    unsent = language;
    savePreference('unsentLanguage', language ?? '');
  }

  async function send(language: Language) {
    const account = await api.call(meApi.update, { body: { language } });
    const current = state.get();
    if (!current.account || current.account.id !== account.id) return;
    // A fetch that started earlier would bring the old language back.
    await current.cache.client.cancelQueries({ queryKey: queryKeys.account });
    if (unsent === language) setUnsent();
    updateAccount(account);
  }

  async function update() {
    const language =
      unsent ?? (reader ? languageOf(reader, ofPhone) : ofPhone) ?? 'en';
    if (language !== i18n.language) void i18n.changeLanguage(language);

    const { account } = state.get();
    if (!account || isSending || !reachable.get()) return;
    const followsPhone =
      account.language === null &&
      language !== 'en' &&
      language !== account.organisation.language;
    if (!unsent && !followsPhone) return;

    isSending = true;
    // A failed one is sent again on reconnecting, or at the next start.
    const isSent = await send(language).then(
      () => true,
      () => false
    );
    isSending = false;
    if (isSent && unsent) await update();
  }

  state.subscribe(() => {
    const { account } = state.get();
    // The next person on this phone must not inherit it.
    if (reader && !account) setUnsent();
    reader = account ?? reader;
    if (account) void update();
  });
  reachable.subscribe(() => state.get().account && void update());
  void update();

  return (language: Language) => {
    setUnsent(language);
    void update();
  };
}
