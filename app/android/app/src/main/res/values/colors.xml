<resources>
  <color name="app_background">#F2F2F7</color>
  <color name="app_primary">#0A6CF0</color>
</resources>
