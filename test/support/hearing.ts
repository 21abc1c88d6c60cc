function wordsOf(text: string) {
  return text.toLowerCase().match(/[\p{L}\p{N}']+/gu) ?? [];
}

async function postOrThrow(url: string, body: string | Uint8Array) {
  const response = await fetch(url, { method: 'POST', body });
  if (!response.ok) throw new Error(`${url}: ${await response.text()}`);
  return response;
}

export async function speakEnglish(serverUrl: string, text: string, background = false) {
  const reply = await postOrThrow(
    `${serverUrl}/tts`,
    JSON.stringify({ text, lang: 'en', background }),
  );
  return new Uint8Array(await reply.arrayBuffer());
}

/** Has one server say each text and another write it down, and finds the words that were lost. */
export async function listenTo(speakerUrl: string, listenerUrl: string, texts: string[]) {
  const missed = [];
  for (const text of texts) {
    const audio = await speakEnglish(speakerUrl, text);
    const reply = await postOrThrow(`${listenerUrl}/transcribe?lang=en`, audio);
    const heard = wordsOf((await reply.json()).text);
    for (const word of wordsOf(text)) {
      if (heard.includes(word)) heard.splice(heard.indexOf(word), 1);
      else missed.push(word);
    }
  }
  return { missed, missedPercent: (100 * missed.length) / texts.flatMap(wordsOf).length };
}
