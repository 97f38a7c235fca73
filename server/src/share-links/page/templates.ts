// Eta templates. `<%= %>` escapes its value; only the layout's body is inserted unescaped.
// URLs are relative to /s/<linkId>, so that PUBLIC_BASE_URL may have a path.

export const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="<%= it.locale %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="light dark">
<title><%= it.title %> · Sayline</title>
<link rel="icon" href="../assets/logo.svg" type="image/svg+xml">
<link rel="stylesheet" href="../assets/page.css">
</head>
<body>
<header class="brand"><img src="../assets/logo.svg" width="28" height="28" alt="">Sayline</header>
<%~ it.body %>
</body>
</html>`;

export const TRANSCRIPT_TEMPLATE = `<% layout('@layout') %>
<main>
<p class="eyebrow"><%= it.messages.sharedTranscript %></p>
<h1 dir="auto"><%= it.title %></h1>
<p class="details">
<time id="created-at" datetime="<%= it.createdAt %>"><%= it.createdAtText %></time>
<% if (it.duration) { %> · <%= it.duration %><% } %>
</p>
<% if (it.notice) { %><p class="notice"><%= it.notice %></p><% } %>
<% if (it.segments.length > 0) { %>
<ol class="transcript" dir="<%= it.direction %>" aria-label="<%= it.messages.transcript %>">
<% for (const segment of it.segments) { %>
<li data-start="<%= segment.startSec %>">
<% if (it.audio) { %>
<a class="time" dir="ltr" href="<%= it.audio.url %>#t=<%= segment.startSec %>" aria-label="<%= it.messages.playFrom %> <%= segment.time %>"><%= segment.time %></a>
<% } else { %>
<span class="time" dir="ltr"><%= segment.time %></span>
<% } %>
<p lang="<%= it.language %>"><%= segment.text %></p>
</li>
<% } %>
</ol>
<% } %>
</main>
<footer><%= it.messages.footer %></footer>
<% if (it.audio) { %>
<section class="player" aria-label="<%= it.messages.player %>">
<p id="audio-error" role="alert" hidden><%= it.messages.audioError %></p>
<audio controls preload="metadata" src="<%= it.audio.url %>"></audio>
<div id="controls" hidden>
<button id="toggle" type="button" aria-label="<%= it.messages.play %>" data-play="<%= it.messages.play %>" data-pause="<%= it.messages.pause %>">
<svg viewBox="0 0 24 24" aria-hidden="true"><path class="play-icon" d="M8 5v14l11-7z"/><path class="pause-icon" d="M7 5h3v14H7zM14 5h3v14h-3z"/></svg>
</button>
<div class="scrubber">
<% for (const className of ['unplayed', 'played']) { %>
<svg class="<%= className %>" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true"><path d="<%= it.audio.waveformPath %>"/></svg>
<% } %>
<input id="position" type="range" min="0" max="<%= it.audio.durationSec %>" step="any" value="0" aria-label="<%= it.messages.position %>">
</div>
<span id="elapsed" class="time">00:00</span>
<button id="speed" type="button" title="<%= it.messages.speed %>">1×</button>
</div>
</section>
<% } %>
<script type="module" src="../assets/page.js"></script>`;

export const UNAVAILABLE_TEMPLATE = `<% layout('@layout') %>
<main class="unavailable">
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20"/></svg>
<h1><%= it.title %></h1>
<p class="details"><%= it.messages.unavailableMessage %></p>
</main>`;
