<!-- Written by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="20" android:translateY="20" android:scaleX="1.416667" android:scaleY="1.416667">
        <path android:strokeColor="#13ec5b" android:strokeWidth="2.2" android:pathData="M24 32V17M20.5 32c0-4-1.3-7-4.3-10M27.5 32c0-4 1.3-7 4.3-10" />
        <path android:fillColor="#13ec5b" android:pathData="M24 6.5c4.4 3.8 4.4 9 0 12.5-4.4-3.5-4.4-8.7 0-12.5zM9 14.5c5.6.2 8.9 3.7 8.4 8.9-5.2.3-8.5-3.3-8.4-8.9zM39 14.5c-5.6.2-8.9 3.7-8.4 8.9 5.2.3 8.5-3.3 8.4-8.9z" />
        <path android:fillColor="#ffffff" android:pathData="M16.5 32h15v3.2c0 2 1.2 3.4 3.5 4.8H13c2.3-1.4 3.5-2.8 3.5-4.8z" />
    </group>
</vector>
