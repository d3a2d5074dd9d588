<!-- Play services reads the array by name, so the resource shrinker finds no reference to it. -->
<resources
  xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@array/android_wear_capabilities" />
