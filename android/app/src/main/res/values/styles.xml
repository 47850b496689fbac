<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Base.Theme.Coppice" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/green</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="Theme.Coppice" parent="Base.Theme.Coppice" />
</resources>
