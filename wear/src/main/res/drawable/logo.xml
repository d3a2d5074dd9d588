<!-- The shapes of assets/logo.svg. Vector drawables have no rect element. -->
<vector
  xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="64dp"
  android:height="64dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <group android:pivotX="27" android:pivotY="50" android:rotation="-17">
    <path
      android:fillColor="#A78BFA"
      android:pathData="M20,12 h14 a8,8 0 0 1 8,8 v26 a8,8 0 0 1 -8,8 h-14 a8,8 0 0 1 -8,-8 v-26 a8,8 0 0 1 8,-8 z" />
  </group>
  <group android:pivotX="37" android:pivotY="50" android:rotation="17">
    <path
      android:fillColor="#60A5FA"
      android:pathData="M30,12 h14 a8,8 0 0 1 8,8 v26 a8,8 0 0 1 -8,8 h-14 a8,8 0 0 1 -8,-8 v-26 a8,8 0 0 1 8,-8 z" />
  </group>
  <path
    android:fillColor="#F97316"
    android:pathData="M24,7 h16 a9,9 0 0 1 9,9 v32 a9,9 0 0 1 -9,9 h-16 a9,9 0 0 1 -9,-9 v-32 a9,9 0 0 1 9,-9 z"
    android:strokeColor="#09090E"
    android:strokeWidth="2.5" />
  <path
    android:pathData="M28,16.5 h8 a4.5,4.5 0 0 1 4.5,4.5 v8 a4.5,4.5 0 0 1 -4.5,4.5 h-8 a4.5,4.5 0 0 1 -4.5,-4.5 v-8 a4.5,4.5 0 0 1 4.5,-4.5 z"
    android:strokeColor="#0C0C14"
    android:strokeWidth="3" />
  <path
    android:fillColor="#0C0C14"
    android:pathData="M30,21.5 h4 a1.5,1.5 0 0 1 1.5,1.5 v4 a1.5,1.5 0 0 1 -1.5,1.5 h-4 a1.5,1.5 0 0 1 -1.5,-1.5 v-4 a1.5,1.5 0 0 1 1.5,-1.5 z" />
  <path
    android:pathData="M23.5,41 h17 M23.5,47 h10"
    android:strokeColor="#0C0C14"
    android:strokeLineCap="round"
    android:strokeWidth="3" />
</vector>
