<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
  <group android:translateX="24" android:translateY="24">
    <path android:fillColor="#FFFFFF" android:pathData="M24 3a5.5 5.5 0 0 1 1.2 10.87V19H28v2.5l5.2 3.6a2 2 0 0 1 .66 2.53L24.9 45.3a1 1 0 0 1-1.8 0l-8.96-17.67a2 2 0 0 1 .66-2.53L20 21.5V19h2.8v-5.13A5.5 5.5 0 0 1 24 3z"/>
  </group>
</vector>
