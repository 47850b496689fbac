<!-- Written by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="-3" android:translateY="-3" android:scaleX="0.625" android:scaleY="0.625">
        <path android:strokeColor="#ffffff" android:strokeWidth="2.2" android:pathData="M24 32V17M20.5 32c0-4-1.3-7-4.3-10M27.5 32c0-4 1.3-7 4.3-10" />
        <path android:fillColor="#ffffff" android:pathData="M24 6.5c4.4 3.8 4.4 9 0 12.5-4.4-3.5-4.4-8.7 0-12.5zM9 14.5c5.6.2 8.9 3.7 8.4 8.9-5.2.3-8.5-3.3-8.4-8.9zM39 14.5c-5.6.2-8.9 3.7-8.4 8.9 5.2.3 8.5-3.3 8.4-8.9z" />
        <path android:fillColor="#ffffff" android:pathData="M16.5 32h15v3.2c0 2 1.2 3.4 3.5 4.8H13c2.3-1.4 3.5-2.8 3.5-4.8z" />
    </group>
</vector>
