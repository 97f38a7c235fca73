<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="68"
  android:viewportHeight="68">
  <group android:translateX="-14.5" android:translateY="-14">
    <path
      android:pathData="M21,42v12M32,29v38M43,37v22M56,35h20M56,48h20M56,61h11"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="7" />
  </group>
</vector>
