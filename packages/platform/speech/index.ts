import { speechModule } from "@/modules/wrenkeep-engines/src/speech";
import { Refusal } from "@/packages/lib/errors";
import { detectVoiceByLoudness } from "@/packages/lib/transcript/frames";
import { joinUtterances } from "@/packages/lib/transcript/joining";
import { closestLocale } from "@/packages/lib/transcript/locales";
import {
  LANGUAGE_UNAVAILABLE,
  SPEECH_DENIED,
  UNREADABLE_SOUND,
} from "@/packages/lib/transcript/transcriber";
import type { Speech } from "@/packages/types/speech";

/** How the engines say that a window held no words. */
const NOTHING_HEARD = [
  "kAFAssistantErrorDomain 1110", // No speech detected
  "SpeechRecognizer 6", // ERROR_SPEECH_TIMEOUT
  "SpeechRecognizer 7", // ERROR_NO_MATCH
];

const REFUSALS: Partial<Record<string, string>> = {
  "kLSRErrorDomain 102": LANGUAGE_UNAVAILABLE, // Assets are not installed
  "kLSRErrorDomain 201": "Turn on Dictation in Settings › General › Keyboard, then retry.",
  "kAFAssistantErrorDomain 1700": SPEECH_DENIED,
  "SpeechRecognizer 9": SPEECH_DENIED, // ERROR_INSUFFICIENT_PERMISSIONS
  "SpeechRecognizer 12": LANGUAGE_UNAVAILABLE, // ERROR_LANGUAGE_NOT_SUPPORTED
  "SpeechRecognizer 13": LANGUAGE_UNAVAILABLE, // ERROR_LANGUAGE_UNAVAILABLE
};

const IGNORED = "This device’s speech recognition didn’t take the recording.";

export function createPhoneSpeech(): Speech {
  let offlineLocales: string[] = [];

  return {
    measure: (uri) =>
      speechModule.measure(uri).catch((cause: unknown) => {
        throw new Refusal(UNREADABLE_SOUND, { cause });
      }),

    async decode(uri, { startMs, endMs }) {
      const bytes = await speechModule.decode(uri, startMs, endMs).catch((cause: unknown) => {
        // Worth a retry: the system also stops a decoder when the app leaves the screen.
        throw new Error(UNREADABLE_SOUND, { cause });
      });
      return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1);
    },

    detectVoice: async (samples) => detectVoiceByLoudness(samples),

    async prepare(language) {
      if (!(await speechModule.requestPermission()).granted) return "denied";
      offlineLocales = await speechModule.offlineLocales();
      return closestLocale(language, offlineLocales) ? "ready" : "unavailable";
    },

    async recognize({ buffer, byteOffset, byteLength }, language) {
      const locale = closestLocale(language, offlineLocales);
      if (!locale) throw new Refusal(LANGUAGE_UNAVAILABLE);
      const sound = new Uint8Array(buffer, byteOffset, byteLength);
      const { utterances, fault, wasIgnored } = await speechModule.recognize(sound, locale);
      if (fault && !NOTHING_HEARD.includes(fault)) {
        if (REFUSALS[fault]) throw new Refusal(REFUSALS[fault]);
        throw new Error(`This device’s speech recognition stopped (${fault}).`);
      }
      if (wasIgnored) throw new Error(IGNORED);
      return joinUtterances(utterances);
    },
  };
}
