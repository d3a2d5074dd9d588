<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/launcher_background" />
  <foreground>
    <inset android:drawable="@drawable/logo" android:inset="24%" />
  </foreground>
</adaptive-icon>
