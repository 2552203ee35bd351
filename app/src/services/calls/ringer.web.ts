import { RING_SECONDS } from '@home-care-crm/core/calls/rules';

const NOTES_HZ = [659, 831, 659, 831];
const NOTE_SECONDS = 0.22;
const REPEAT_SECONDS = 2.5;

/** Rings until the returned function is called. All is scheduled ahead: hidden tabs' timers lag. */
export function startRinging(): () => void {
  const audio = new AudioContext();
  const volume = new GainNode(audio, { gain: 0 });
  const voice = new OscillatorNode(audio);
  voice.connect(volume).connect(audio.destination);
  for (let ring = 0; ring < RING_SECONDS; ring += REPEAT_SECONDS) {
    NOTES_HZ.forEach((hertz, index) => {
      const start = ring + index * NOTE_SECONDS;
      voice.frequency.setValueAtTime(hertz, start);
      volume.gain
        .setValueAtTime(0.2, start)
        .linearRampToValueAtTime(0, start + NOTE_SECONDS * 0.95);
    });
  }
  voice.start();
  return () => void audio.close();
}
