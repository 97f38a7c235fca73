<resources>
  <string name="app_name" translatable="false">Sayline</string>
  <string name="playback_channel_name">Playback</string>
  <string name="playback_title">Playing a note</string>
  <string name="playback_pause">Pause</string>
</resources>
