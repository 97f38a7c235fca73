<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:fillColor="@color/app_primary"
    android:pathData="M24,0h48a24,24 0,0 1,24 24v48a24,24 0,0 1,-24 24h-48a24,24 0,0 1,-24 -24v-48a24,24 0,0 1,24 -24z" />
  <path
    android:pathData="M21,42v12M32,29v38M43,37v22M56,35h20M56,48h20M56,61h11"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="7" />
</vector>
