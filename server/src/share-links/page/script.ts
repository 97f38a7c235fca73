/** Enhances the page. Without it, the browser's own audio controls and the time links remain. */
export const PAGE_SCRIPT = `
const SPEEDS = [1, 1.5, 2];
const locale = document.documentElement.lang;

function formatTimestamp(positionSec) {
  const clock = new Date(positionSec * 1000).toISOString().slice(11, 19);
  return positionSec < 3600 ? clock.slice(3) : clock.replace(/^0/, '');
}

function showLocalTime(element) {
  element.textContent = new Date(element.dateTime).toLocaleString(locale, {
    dateStyle: 'long',
    timeStyle: 'short',
  });
}

function connectControls(audio) {
  const [controls, toggle, position, elapsed, speed, audioError] = [
    'controls', 'toggle', 'position', 'elapsed', 'speed', 'audio-error',
  ].map(id => document.getElementById(id));

  function render() {
    controls.classList.toggle('is-playing', !audio.paused);
    controls.style.setProperty('--progress', audio.currentTime / position.max);
    toggle.setAttribute('aria-label', audio.paused ? toggle.dataset.play : toggle.dataset.pause);
    position.value = audio.currentTime;
    elapsed.textContent = formatTimestamp(audio.currentTime);
    position.setAttribute('aria-valuetext', elapsed.textContent);
    speed.textContent = audio.playbackRate.toLocaleString(locale) + '×';
    audioError.hidden = audio.error === null;
  }

  for (const type of ['play', 'pause', 'seeking', 'timeupdate', 'ratechange', 'error']) {
    audio.addEventListener(type, render);
  }
  toggle.addEventListener('click', () => (audio.paused ? audio.play() : audio.pause()));
  position.addEventListener('input', () => (audio.currentTime = position.valueAsNumber));
  speed.addEventListener('click', () => {
    audio.playbackRate = SPEEDS[(SPEEDS.indexOf(audio.playbackRate) + 1) % SPEEDS.length];
  });
  audio.controls = false;
  controls.hidden = false;
  render();
}

function connectTranscript(audio, transcript) {
  const rows = Array.from(transcript.children);
  const startTimesSec = rows.map(row => Number(row.dataset.start));
  let currentRow;

  transcript.addEventListener('click', event => {
    const link = event.target.closest('a');
    if (link) {
      event.preventDefault();
      audio.currentTime = Number(link.parentElement.dataset.start);
      audio.play();
    }
  });
  audio.addEventListener('timeupdate', () => {
    // Browsers round a seek, so currentTime can be slightly before the segment's start.
    const row = rows[startTimesSec.findLastIndex(startSec => startSec <= audio.currentTime + 0.05)];
    if (row !== currentRow) {
      currentRow?.removeAttribute('aria-current');
      row?.setAttribute('aria-current', 'true');
      currentRow = row;
    }
  });
}

const audio = document.querySelector('audio');
const transcript = document.querySelector('.transcript');
showLocalTime(document.getElementById('created-at'));
if (audio) {
  connectControls(audio);
}
if (audio && transcript) {
  connectTranscript(audio, transcript);
}
`;
