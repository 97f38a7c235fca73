<resources>
  <string name="playback_channel_name">Wiedergabe</string>
  <string name="playback_title">Notiz wird abgespielt</string>
  <string name="playback_pause">Pause</string>
</resources>
