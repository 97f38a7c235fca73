<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="144"
  android:viewportHeight="144">
  <group android:translateX="24" android:translateY="24">
    <path
      android:pathData="M21,42v12M32,29v38M43,37v22M56,35h20M56,48h20M56,61h11"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="7" />
  </group>
</vector>
