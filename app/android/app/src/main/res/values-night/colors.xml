<resources>
  <color name="app_background">#1C1C1E</color>
</resources>
